import type { Exercise } from '../../contracts/content';

export const BREATHING: Exercise[] = [
  {
    id: 'long-exhale',
    category: 'breathing',
    title: { en: 'Long exhale', es: 'Exhalación larga', zh: '悠长呼气' },
    summary: {
      en: 'For when you feel wound up. Breathe in through your nose, then let it out slowly through your lips, as if cooling a spoonful of soup.',
      es: 'Para cuando hay mucha tensión. Toma aire por la nariz y suéltalo despacio por la boca, como si enfriaras una cucharada de sopa.',
      zh: '适合紧绷的时候。用鼻子吸气，再从唇间缓缓呼出，就像把一勺热汤吹凉。',
    },
    minutes: 3,
    pattern: { in: 4, hold: 1, out: 7 },
    steps: [],
  },
  {
    id: 'one-minute-pause',
    category: 'breathing',
    title: { en: 'One-minute pause', es: 'Pausa de un minuto', zh: '停一分钟' },
    summary: {
      en: 'Six breaths between one thing and the next: before a call, after a hard message, or at your front door. Nobody needs to notice.',
      es: 'Seis respiraciones entre una cosa y otra: antes de una llamada, después de un mensaje difícil o al llegar a casa. Nadie tiene que notarlo.',
      zh: '在两件事之间，留六次呼吸：打电话之前、看完一条让人难受的消息之后，或是进家门之前。没有人会察觉。',
    },
    minutes: 1,
    pattern: { in: 4, hold: 1, out: 5 },
    steps: [],
  },
  {
    id: 'when-panic-rises',
    category: 'breathing',
    title: { en: 'When panic rises', es: 'Cuando sube el pánico', zh: '惊恐来袭时' },
    summary: {
      en: 'Soft, easy breaths with nothing to hold. Rest a hand on your belly and join the rhythm when you can. If you have chest pain, or this is new to you, get medical help.',
      es: 'Respiraciones suaves, sin forzar ni retener el aire. Pon una mano en el abdomen y únete al ritmo cuando puedas. Si te duele el pecho o nunca te había pasado, busca atención médica.',
      zh: '轻轻地呼吸，不用憋气。把手放在腹部，能跟上时再跟上节奏。如果胸痛，或以前从没这样过，请及时就医。',
    },
    minutes: 2,
    pattern: { in: 3, hold: 0, out: 5 },
    steps: [],
  },
  {
    id: 'steady-triangle',
    category: 'breathing',
    title: { en: 'Steady triangle', es: 'Respiración en triángulo', zh: '三角呼吸' },
    summary: {
      en: 'In, hold and out, four counts each. Picture tracing one side of a triangle with each part. It gives a scattered mind one simple job.',
      es: 'Inhala, sostén y exhala, cuatro tiempos cada vez. Imagina que dibujas un lado del triángulo en cada parte. Así la mente dispersa tiene una sola tarea.',
      zh: '吸气、屏住、呼气，各数四拍，想象每一段画出三角形的一条边。让纷乱的头脑只做这一件小事。',
    },
    minutes: 4,
    pattern: { in: 4, hold: 4, out: 4 },
    steps: [],
  },
  {
    id: 'slow-tide',
    category: 'breathing',
    title: { en: 'Slow tide', es: 'Marea lenta', zh: '潮汐呼吸' },
    summary: {
      en: 'An even rhythm to settle into, like water coming up the sand and sliding back. Turn on the voice or vibration if you’d like to close your eyes.',
      es: 'Un ritmo parejo para dejarte llevar, como el agua que sube por la arena y regresa. Activa la voz o la vibración si quieres cerrar los ojos.',
      zh: '均匀的节奏，像海水漫上沙滩，又慢慢退回去。想闭上眼睛的话，可以打开语音或振动。',
    },
    minutes: 10,
    pattern: { in: 5, hold: 0, out: 5 },
    steps: [],
  },
  {
    id: 'breath-for-sleep',
    category: 'breathing',
    title: { en: '4-7-8 for bedtime', es: '4-7-8 para dormir', zh: '睡前 4-7-8 呼吸' },
    summary: {
      en: 'A few very slow rounds, lying down with the lights low. If the hold feels long, let the air go early. You don’t have to fall asleep: resting is enough.',
      es: 'Unas pocas rondas muy lentas, en la cama y con poca luz. Si la pausa se te hace larga, suelta el aire antes. No tienes que dormirte: basta con descansar.',
      zh: '躺下，调暗灯光，做几轮很慢的呼吸。觉得屏气太久，就提前呼出。不必非要睡着，歇着就很好。',
    },
    minutes: 2,
    pattern: { in: 4, hold: 7, out: 8 },
    steps: [],
  },
];
