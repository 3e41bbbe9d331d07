import type { Catalogue } from '../catalogue';

export const account: Catalogue['account'] = {
  refusals: {
    erase: 'Tus datos se quitaron de este dispositivo.',
    confirm_first: 'Inicia sesión de nuevo para confirmar que eres tú.',
    provider_refused:
      'No pudimos confirmar ese inicio de sesión. Revisa que elegiste la cuenta correcta e inténtalo de nuevo.',
    provider_unreachable: 'Ese servicio de inicio de sesión no responde. Inténtalo de nuevo en un momento.',
    already_linked: 'Ese inicio de sesión ya abre una cuenta de Remanso.',
    last_way_in: 'Es tu única forma de iniciar sesión, así que no se puede desvincular.',
    too_many_keys: 'Tu cuenta no admite más claves. Usa un código de recuperación o una contraseña anterior.',
  },
  fieldProblems: {
    wrong_password: 'Esa no es tu contraseña actual.',
    type_delete: 'Escribe la palabra DELETE para continuar.',
    recovery_mistyped: 'Falta un carácter o hay uno equivocado. El código tiene ocho grupos de cuatro.',
    opens_nothing: 'Eso no abre estas notas. Si tienes otra opción, pruébala.',
  },
  welcome: {
    tagline: 'Un lugar en calma, a cualquier hora',
    understand: 'Entiendo',
  },
  title: 'Cuenta',
  signIn: 'Iniciar sesión',
  wasSignedOut:
    'Se cerró la sesión en este dispositivo. Vuelve a entrar y encontrarás todo lo que escribiste.',
  createAccount: 'Crear cuenta',
  email: 'Correo',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  passwordHint: '{{min}} caracteres o más.',
  isAdult: 'Tengo 18 años o más',
  consents: 'Acepto que Remanso guarde mi ánimo y otros datos de salud',
  sendCode: 'Enviarme un código',
  confirm: 'Confirmar',
  preparingKey: 'Preparando la clave de tu diario…',
  code: {
    title: 'Revisa tu correo',
    sentTo:
      'Te escribimos a {{email}}. Usa el mensaje más reciente: su código sirve durante {{minutes}} minutos.',
    label: 'Código',
    resend: 'Enviar otro código',
    resent: 'Busca nuestro mensaje más reciente',
  },
  reset: {
    title: 'Restablecer contraseña',
    forgot: 'Olvidé mi contraseña',
    intro:
      'Elige una contraseña nueva. Te enviaremos un código y se cerrará la sesión en tus otros dispositivos.',
    keyIsHere: 'Este dispositivo tiene la clave de tu diario, así que podrás seguir leyendo tus notas.',
    keyMayBeNeeded:
      'No se borra nada. Para leer tus notas anteriores quizá necesites tu código de recuperación o un dispositivo que aún tenga tu diario.',
  },
  change: {
    title: 'Cambiar contraseña',
    intro: 'Tu diario queda igual. Se cerrará la sesión en tus otros dispositivos.',
    current: 'Contraseña actual',
    done: 'Tu contraseña cambió',
  },
  confirmIdentity: {
    title: 'Confirma que eres tú',
    why: 'Así tu diario sigue a salvo si otra persona tiene tu dispositivo.',
  },
  providers: {
    title: 'Cuentas vinculadas',
    intro: 'Una cuenta vinculada te deja entrar sin contraseña. No recibe nada de lo que escribes.',
    continue: 'Continuar con {{provider}}',
    welcome: '{{provider}} confirmó que eres tú. Aquí, las demás personas solo verán un alias al azar.',
    registered:
      '{{email}} ya tiene una cuenta con contraseña. Entra una vez y {{provider}} también podrá abrirla.',
    signInAndLink: 'Entrar y vincular',
    createSeparate: 'Crear una cuenta aparte',
    linkNext: 'Escribe tu contraseña y vincularemos {{provider}}.',
    linked: 'Se vinculó {{provider}}',
    notLinked: 'No se vinculó {{provider}}. Inténtalo en Ajustes.',
    isLinked: 'Vinculada',
    isNotLinked: 'Sin vincular',
    unlink: 'Desvincular {{provider}}',
  },
  devices: {
    title: 'Dispositivos',
    intro: 'Estos guardan una copia cifrada de tu diario. Si perdiste alguno o no es tuyo, borra sus datos.',
    kinds: {
      app: 'App',
      browser: 'Navegador',
    },
    current: 'Este dispositivo',
    lastSeen: 'Actividad: {{when}}',
    since: 'Desde: {{when}}',
    signedOut: 'Sin sesión, pero conserva su copia',
    mayHoldOnlyKey:
      'Aquí hay notas bloqueadas y ese dispositivo podría tener su única clave. Si puedes, copia antes su código de recuperación.',
    signOut: {
      action: 'Cerrar sesión',
      effect:
        'Ese dispositivo tendrá que iniciar sesión de nuevo. Conserva su copia cifrada, así que no se pierde lo que aún no envía.',
      done: 'Se cerró la sesión en ese dispositivo',
    },
    erase: {
      action: 'Borrar datos',
      effect:
        'Su sesión se cierra ahora, y quitará tu diario y su clave en cuanto se conecte. Se pierde lo que aún no envía. Tu cuenta conserva lo demás.',
      done: 'Sus datos se borrarán en cuanto se conecte',
    },
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión aquí?',
    wayBack: {
      password:
        'Tu diario se quita de este dispositivo. Podrás abrirlo con tu contraseña o tu código de recuperación.',
      code: 'Tu diario se quita de este dispositivo. Sin tu código de recuperación, tus notas podrían quedar bloqueadas para siempre.',
      none: 'Una clave de tu diario aún no llega a tu cuenta. Si cierras sesión ahora, algunas notas podrían quedar bloqueadas para siempre. Conéctate e inténtalo de nuevo.',
    },
    unsent_one: 'Un cambio aún no llega a tu cuenta. Si cierras sesión ahora, se perderá.',
    unsent_other: '{{count}} cambios aún no llegan a tu cuenta. Si cierras sesión ahora, se perderán.',
    anyway: 'Cerrar sesión de todos modos',
  },
  deletion: {
    title: 'Eliminar cuenta',
    intro: 'Es inmediato y no se puede deshacer. Si quieres una copia, exporta antes tus datos en Ajustes.',
    effects: {
      records: 'Se eliminan tu perfil, diario, conversaciones, plan de seguridad y avances.',
      stories: 'Tus historias y respuestas pierden su texto y tu alias.',
      devices: 'Tus datos se borran ahora de este dispositivo, y de los demás en cuanto se conecten.',
    },
    type: 'Escribe {{word}} para confirmar',
    action: 'Eliminar mi cuenta',
    done: 'Tu cuenta se eliminó. Cuídate mucho.',
  },
};
