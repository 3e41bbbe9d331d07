import type { BodySignal } from './signal';

export const arms: BodySignal[] = [
  {
    id: 'clenched-fists',
    signal: ['Clenched fists or tense hands', 'Puños apretados o manos tensas', '不自觉攥紧拳头，双手紧绷'],
    theme: [
      'Protecting something. A closed hand can be ready to defend, or unwilling to drop what is precious. Either picture may say something about what matters to you.',
      'Proteger algo. Una mano cerrada puede estar lista para defender, o no querer soltar algo valioso. Cualquiera de las dos imágenes puede hablarte de lo que te importa.',
      '想守住什么。握紧的手，可以是准备自卫，也可以是舍不得放开珍贵的东西。两个画面，都可能让你想到自己在乎什么。',
    ],
    questions: [
      [
        'Has something felt unfair lately?',
        '¿Algo te ha parecido injusto últimamente?',
        '最近有什么事，让你觉得不公平？',
      ],
      ['What do you want to keep safe?', '¿Qué quieres cuidar?', '你想保护的是什么？'],
      [
        'What could you set down, just for tonight?',
        '¿Qué podrías soltar, solo por esta noche?',
        '有什么可以先放一放，哪怕只是今晚？',
      ],
    ],
  },
  {
    id: 'sweaty-palms',
    signal: ['Sweaty palms around other people', 'Manos sudorosas frente a otras personas', '在人前手心出汗'],
    theme: [
      'Meeting and being judged. Hands are how we greet each other. Damp palms can open a reflection on first impressions, and on how much rides on them.',
      'El encuentro y el juicio ajeno. Con las manos nos saludamos. Las palmas húmedas pueden abrir una reflexión sobre las primeras impresiones y cuánto depende de ellas.',
      '见面与被评价。人们用手来打招呼。手心潮潮的时候，可以想想第一印象这件事，它到底有多要紧。',
    ],
    questions: [
      [
        'Which situations feel like a test?',
        '¿Qué situaciones se sienten como un examen?',
        '哪些场合让你觉得像在考试？',
      ],
      [
        'What do you actually remember about people you meet?',
        '¿Qué recuerdas en realidad de la gente que conoces?',
        '见过一个人之后，你真正记住的是什么？',
      ],
      [
        'Who likes you without your having to try?',
        '¿Quién te aprecia sin que tengas que esforzarte?',
        '谁是不用你费力表现，也喜欢你的？',
      ],
    ],
  },
  {
    id: 'nail-biting',
    signal: [
      'Biting your nails or picking at your fingers',
      'Morderse las uñas o pellizcarse los dedos',
      '咬指甲或抠手指',
    ],
    theme: [
      'Looking for comfort. Small repeated movements keep many people company through waiting and boredom. You can be curious about yours without scolding yourself.',
      'Buscar consuelo. Los pequeños gestos repetidos acompañan a mucha gente en la espera y el aburrimiento. Puedes mirar los tuyos con curiosidad y sin regañarte.',
      '寻找安慰。等待或无聊的时候，很多人都有些重复的小动作。你可以带着好奇去看它，不必责备自己。',
    ],
    questions: [
      [
        'What is usually going on when you notice it?',
        '¿Qué suele estar pasando cuando lo notas?',
        '发现自己这样做时，通常正在发生什么？',
      ],
      ['What does it give you in that moment?', '¿Qué te da en ese momento?', '那一刻，它带给你什么？'],
      [
        'What else do your hands enjoy doing?',
        '¿Qué más disfrutan hacer tus manos?',
        '你的双手还喜欢做些什么？',
      ],
    ],
  },
  {
    id: 'tired-wrists',
    signal: [
      'Tired wrists and arms after work',
      'Muñecas y brazos cansados después de trabajar',
      '干完活，手腕和胳膊发酸',
    ],
    theme: [
      'Giving and receiving. Hands and arms spend the day making, carrying and caring. Their tiredness can be a cue to look at what comes back to you.',
      'Dar y recibir. Las manos y los brazos pasan el día haciendo, cargando y cuidando. Su cansancio puede invitarte a mirar lo que vuelve a ti.',
      '付出与得到。双手一整天都在做事、提东西、照顾人。它们累了的时候，可以看看有什么回到了你这里。',
    ],
    questions: [
      [
        'What have your hands done for others today?',
        '¿Qué hicieron hoy tus manos por otras personas?',
        '今天，你的双手为别人做了什么？',
      ],
      [
        'How does it feel when someone does something for you?',
        '¿Qué sientes cuando alguien hace algo por ti?',
        '别人为你做点什么时，你是什么感觉？',
      ],
      [
        'What would you make if it were only for fun?',
        '¿Qué harías con ellas si fuera solo por gusto?',
        '如果只是为了好玩，你想动手做点什么？',
      ],
    ],
  },
];
