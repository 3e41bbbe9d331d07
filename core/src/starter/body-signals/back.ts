import type { BodySignal } from './signal';

export const back: BodySignal[] = [
  {
    id: 'lower-back-ache',
    signal: [
      'A dull lower back ache after a long day',
      'Dolor leve de espalda baja o cintura tras un día largo',
      '忙了一天，腰酸背痛',
    ],
    theme: [
      'Support. The back is a common image for what holds a life up: money, home and the people you count on. You might look at what you have to lean on.',
      'El sostén. La espalda suele ser imagen de lo que sostiene una vida: el dinero, la casa, la gente con la que cuentas. Puedes mirar en qué te apoyas tú.',
      '支撑。人们常用腰杆来比喻撑起生活的东西：收入、住处和靠得住的人。可以看看，你有什么可以依靠。',
    ],
    questions: [
      ['Who or what depends on you?', '¿Quién o qué depende de ti?', '有哪些人和事在依靠你？'],
      ['Who has your back?', '¿Quién te respalda a ti?', '谁在给你撑腰？'],
      [
        'What practical help would make the most difference?',
        '¿Qué ayuda práctica te aliviaría más?',
        '哪一种实际的帮助，对你最有用？',
      ],
    ],
  },
  {
    id: 'upper-back-knots',
    signal: [
      'Knots between the shoulder blades',
      'Nudos o contracturas entre los omóplatos',
      '肩胛骨之间僵硬酸胀',
    ],
    theme: [
      'Effort that goes unseen. This is a place you can neither see nor easily reach. It can stand for work that nobody notices, or for what takes another pair of hands.',
      'El esfuerzo que no se ve. Es un lugar que no puedes mirar y apenas alcanzas. Puede representar el trabajo que nadie nota, o lo que necesita otras manos.',
      '没人看见的付出。这个位置，自己看不到，也不太够得着。它可以代表那些没人留意的辛苦，或是需要别人帮一把的事。',
    ],
    questions: [
      [
        'What do you do that mostly goes unnoticed?',
        '¿Qué haces que casi nadie nota?',
        '你做的哪些事，很少有人注意到？',
      ],
      [
        'What would you like to be thanked for?',
        '¿Qué te gustaría que te agradecieran?',
        '你希望别人为哪件事对你说声谢谢？',
      ],
      [
        'What would be easier with someone beside you?',
        '¿Qué sería más fácil con alguien a tu lado?',
        '什么事有人陪着会容易些？',
      ],
    ],
  },
  {
    id: 'slouching',
    signal: ['Slouching or a hunched posture', 'Postura encorvada', '不自觉含胸驼背'],
    theme: [
      'Taking up room. Curling inward can be a picture of shelter as much as of tiredness. There is no posture to correct here, only a chance to notice where you feel at ease.',
      'Ocupar tu lugar. Encogerse puede ser imagen de refugio tanto como de cansancio. Aquí no hay postura que corregir, solo una ocasión para notar dónde estás a gusto.',
      '属于你的空间。把身体蜷起来，可以是累了，也可以像躲进一个小窝。这里不是要纠正姿势，只是请你留意自己在哪里最自在。',
    ],
    questions: [
      [
        'Where do you feel free to take up room?',
        '¿Dónde te sientes libre de ocupar espacio?',
        '在哪里，你可以放心地舒展自己？',
      ],
      [
        'When would you rather not be noticed?',
        '¿Cuándo preferirías que no te notaran?',
        '什么时候，你宁愿别人不要注意到你？',
      ],
      [
        'What are you quietly proud of?',
        '¿Qué te da orgullo, aunque no lo digas?',
        '有什么事，让你暗暗为自己骄傲？',
      ],
    ],
  },
  {
    id: 'stiff-on-waking',
    signal: [
      'A stiff back for a few minutes on waking',
      'Espalda rígida unos minutos al despertar',
      '刚起床时后背发僵',
    ],
    theme: [
      'Beginnings. Some things need a while to get moving. The first slow minutes can be a prompt to think about how your days start.',
      'Los comienzos. Hay cosas que tardan un poco en ponerse en marcha. Esos primeros minutos lentos pueden invitarte a pensar en cómo empiezan tus días.',
      '开始。有些事，本来就要缓一缓才动得起来。可以借起床后慢吞吞的几分钟，想想你的一天是怎么开始的。',
    ],
    questions: [
      [
        'What is the first thing you think of on waking?',
        '¿Qué es lo primero que piensas al despertar?',
        '醒来后，你想到的第一件事是什么？',
      ],
      [
        'What would make the first ten minutes kinder?',
        '¿Qué haría más amables los primeros diez minutos?',
        '怎样能让最初的十分钟好过一点？',
      ],
      [
        'Where else could you use time to warm up?',
        '¿En qué otra cosa te vendría bien empezar despacio?',
        '还有什么事，你也想慢慢进入状态？',
      ],
    ],
  },
];
