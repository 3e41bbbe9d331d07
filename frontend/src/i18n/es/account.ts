import type { Catalogue } from '../catalogue';

export const account: Catalogue['account'] = {
  refusals: {},
  fieldProblems: {},
  welcome: {
    tagline: 'Un lugar en calma, a cualquier hora',
    understand: 'Entiendo',
  },
  signIn: 'Iniciar sesión',
  createAccount: 'Crear cuenta',
  email: 'Correo',
  password: 'Contraseña',
  passwordHint: '{{min}} caracteres o más.',
  isAdult: 'Tengo 18 años o más',
  consents: 'Acepto que Remanso guarde mi ánimo y otros datos de salud',
  sendCode: 'Enviarme un código',
  preparingKey: 'Preparando la clave de tu diario…',
  code: {
    title: 'Revisa tu correo',
    sentTo: 'Te escribimos a {{email}}. El código sirve durante {{minutes}} minutos.',
    label: 'Código de seis dígitos',
    confirm: 'Confirmar',
    resend: 'Enviar otro código',
    resent: 'Va en camino un código nuevo',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión en este dispositivo?',
    allSent: 'Tu diario está a salvo en tu cuenta y se quitará de este dispositivo.',
    unsent_one: 'Un cambio aún no llega a tu cuenta. Si cierras sesión ahora, se perderá.',
    unsent_other: '{{count}} cambios aún no llegan a tu cuenta. Si cierras sesión ahora, se perderán.',
    anyway: 'Cerrar sesión de todos modos',
  },
};
