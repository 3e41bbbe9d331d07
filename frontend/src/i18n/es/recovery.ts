import type { Catalogue } from '../catalogue';

export const recovery: Catalogue['recovery'] = {
  title: 'Código de recuperación',
  notSaved: 'Aún sin guardar',
  whyWithPassword: 'Solo tú tienes la clave de tus notas. Si olvidas tu contraseña, este código las abre.',
  whyWithoutPassword:
    'Solo tú tienes la clave de tus notas. En otro dispositivo, o si reinstalas la app, solo este código las abre.',
  where:
    'Guárdalo en un gestor de contraseñas o en papel, lejos de este dispositivo. No tenemos una copia y nunca te lo pediremos por correo.',
  saved: 'Ya guardé mi código',
  thanks: 'Listo. Tu diario puede acompañarte a donde vayas.',
  show: 'Mostrar mi código',
  card: {
    eyebrow: 'Cuando puedas',
    title: 'Guarda tu código de recuperación',
    detail: 'Para no perder nunca tus notas',
  },
  unlock: {
    codeHint: 'Cualquier dispositivo que pueda leer tus notas lo muestra en Ajustes.',
    passwordHint: 'La última que abrió tus notas, aunque después la hayas restablecido.',
    action: 'Abrir mis notas',
    usePassword: 'Usar una contraseña',
    useCode: 'Usar mi código de recuperación',
  },
  entry: {
    title: 'Abre tu diario',
    intro: 'Ya entraste. Tus notas están a salvo, cifradas con una clave que este dispositivo aún no tiene.',
    without: 'No lo tengo ahora',
    newKeyTitle: 'Puedes entrar igual',
    newKeyEffect:
      'Recuperas tu ánimo y tus etiquetas, y puedes volver a escribir. Los textos anteriores se verán bloqueados. No se borra nada: se abrirán si aparece tu código o tu dispositivo anterior.',
    newKey: 'Seguir con una clave nueva',
  },
  locked: {
    title: 'Notas bloqueadas',
    detail: 'Ábrelas con un código de recuperación',
    intro:
      'Tu cuenta tiene una clave que le falta a este dispositivo. Lo que cifró está a salvo y se abre con su código de recuperación.',
    opened: 'Ya puedes leer esas notas',
    none: 'Todo está abierto',
    noneDetail: 'Este dispositivo tiene todas las claves de tu diario.',
  },
};
