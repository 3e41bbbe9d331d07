import type { Catalogue } from '../catalogue';

export const lock: Catalogue['lock'] = {
  toggle: 'Bloquear con rostro o huella',
  prompt: 'Confirma que eres tú',
  notRecognised: 'Tu dispositivo no te reconoció.',
  states: {
    ready: 'Se pide al abrir Remanso y tras un minuto fuera.',
    notEnrolled: 'Primero agrega tu rostro o tu huella en los ajustes del teléfono.',
    noHardware: 'Este teléfono no le ofrece a Remanso reconocimiento de rostro ni de huella.',
    needsPhone: 'El bloqueo necesita la app del teléfono.',
  },
  gate: {
    title: 'Remanso está bloqueado',
    detail: 'Todo sigue como lo dejaste.',
    unlock: 'Desbloquear',
    usePasscode: 'Usar el código del dispositivo',
    noPasscode:
      'Este teléfono ya no tiene código, rostro ni huella. Vuelve a iniciar sesión para abrir Remanso. No se perderá nada.',
    signInAgain: 'Volver a iniciar sesión',
  },
};
