import type { Catalogue } from '../catalogue';
import { account } from './account';
import { admin } from './admin';
import { community } from './community';

export const problems: Catalogue['problems'] = {
  diskFull:
    'No se pudo guardar: puede que tu dispositivo esté lleno. Tu texto sigue aquí. Libera espacio e inténtalo de nuevo.',
  unreadable: 'No se puede leer algo guardado en este dispositivo. Lo dejamos intacto.',
  unexpected: 'Algo salió mal. Inténtalo de nuevo.',
  refusals: {
    ...account.refusals,
    ...admin.refusals,
    ...community.refusals,
    offline: 'Estás sin conexión. Inténtalo de nuevo cuando tengas señal.',
    invalid: 'Hay un dato que no es correcto. Revísalo e inténtalo de nuevo.',
    unauthenticated: 'Vuelve a iniciar sesión.',
    session_ended: 'Tu sesión terminó. Vuelve a iniciar sesión.',
    forbidden: 'Tu cuenta no puede hacer eso.',
    not_found: 'Eso ya no está aquí.',
    too_large: 'Es demasiado grande para enviarlo.',
    rate_limited: 'Demasiados intentos por ahora. Espera un rato y vuelve a intentarlo.',
    internal: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
    unavailable: 'Remanso no responde por ahora. Inténtalo en un momento.',
    mail_failed: 'No pudimos enviar el correo. Revisa la dirección o inténtalo en un momento.',
  },
  fields: {
    ...account.fieldProblems,
    ...admin.fieldProblems,
    invalid: 'Revisa este dato.',
    required: 'Hace falta para continuar.',
    too_short: 'Es demasiado corto.',
    too_long: 'Es demasiado largo. Acórtalo un poco.',
    too_many: 'Son demasiados.',
    email: 'Escribe un correo como nombre@example.com.',
    password_short: 'Usa al menos 10 caracteres.',
    wrong_sign_in: 'El correo y la contraseña no coinciden.',
    wrong_code: 'El código es incorrecto o ya venció.',
    in_future: 'Elige un momento que ya haya pasado.',
  },
};
