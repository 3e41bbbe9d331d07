import type { Catalogue } from '../catalogue';

export const exercises: Catalogue['exercises'] = {
  title: 'Ejercicios',
  category: 'Categoría',
  all: 'Todos',
  categories: {
    breathing: 'Respiración',
    meditation: 'Meditación',
    gratitude: 'Gratitud',
    selfcare: 'Autocuidado',
  },
  minutes: '{{minutes}} min',
  suggested: 'Para este momento',
  none: {
    title: 'Aún no hay ejercicios aquí',
    detail: 'Prueba otra categoría o tómate un minuto para respirar.',
  },
  gone: {
    title: 'Este ejercicio ya no está',
    action: 'Ver todos los ejercicios',
  },
  start: 'Empezar',
  again: 'Otra vez',
  phaseLength: '{{phase}} {{seconds}} s',
  easyBreath: 'No lo fuerces. Si te mareas, vuelve a tu respiración de siempre.',
  easySteps: 'Omite lo que no te haga bien y detente cuando quieras.',
  player: {
    phases: {
      settle: 'Acomódate',
      in: 'Inhala',
      hold: 'Sostén',
      out: 'Exhala',
    },
    round: 'Ronda {{part}} de {{parts}}',
    step: 'Paso {{part}} de {{parts}}',
    progress: 'Avance',
    pause: 'Pausar',
    paused: 'En pausa',
    resume: 'Reanudar',
    next: 'Siguiente paso',
    restart: 'Volver a empezar',
    stop: 'Terminar',
    voice: 'Voz',
    haptics: 'Vibración',
  },
  gratitude: {
    question: '¿Qué agradeces?',
    lines: {
      first: 'Lo primero',
      second: 'Lo segundo',
      third: 'Lo tercero',
    },
    writeOne: 'Escribe al menos una cosa, por pequeña que sea.',
    pickMood: 'Elige la cara que más se acerque.',
    save: 'Guardar en mi diario',
    saved: 'Tus líneas quedaron en tu diario, para el día en que las necesites.',
  },
  finished: {
    title: 'Te diste un momento',
    detail: 'Nota cómo te sientes. Con más calma o igual que antes, las dos cosas están bien.',
  },
};
