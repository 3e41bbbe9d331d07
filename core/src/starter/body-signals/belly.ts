import type { BodySignal } from './signal';

export const belly: BodySignal[] = [
  {
    id: 'stomach-knot',
    signal: ['Butterflies or a knot in the stomach', 'Mariposas o un nudo en el estómago', '紧张时胃里发紧'],
    theme: [
      'Standing before the unknown. People speak of gut feelings when they sense something they can’t yet explain. You might give yours a hearing, without having to obey it.',
      'Estar ante lo desconocido. Decimos que algo se siente en el estómago cuando aún no sabemos explicarlo. Puedes escuchar esa sensación sin tener que obedecerla.',
      '面对未知。说不清缘由的不安，人们叫它“七上八下”。你可以听听这种感觉，但不一定要照它说的做。',
    ],
    questions: [
      [
        'What is coming up that feels uncertain?',
        '¿Qué se acerca que te causa incertidumbre?',
        '接下来有什么事，让你心里没底？',
      ],
      [
        'What do you know for sure, and what are you guessing?',
        '¿Qué sabes con certeza y qué estás suponiendo?',
        '哪些是你确定的，哪些只是猜测？',
      ],
      ['Who could keep you company through it?', '¿Quién podría acompañarte en eso?', '谁可以陪你一起面对？'],
    ],
  },
  {
    id: 'heavy-digestion',
    signal: [
      'A bloated stomach or gas after a rushed meal',
      'Estómago inflamado o gases tras comer con prisa',
      '吃得太急，肚子胀气',
    ],
    theme: [
      'Needing time to take things in. We say that news has to be digested. The saying may remind you of something that happened faster than you could follow.',
      'Necesitar tiempo para asimilar. Decimos que las noticias se digieren. La expresión quizá te recuerde algo que pasó más rápido de lo que pudiste procesar.',
      '需要时间消化。我们常说，一件事要“慢慢消化”。这也许会让你想起某件来得太快、还没缓过神的事。',
    ],
    questions: [
      [
        'What has happened lately that you are still taking in?',
        '¿Qué pasó hace poco que todavía estás asimilando?',
        '最近有什么事，你还在慢慢消化？',
      ],
      ['What keeps hurrying you?', '¿Qué te anda apurando?', '是什么总在催着你？'],
      [
        'What makes a meal feel peaceful to you?',
        '¿Qué hace que una comida te resulte tranquila?',
        '怎样的一顿饭，会让你觉得安心？',
      ],
    ],
  },
  {
    id: 'occasional-constipation',
    signal: [
      'Constipation when your routine changes',
      'Estreñimiento cuando cambia tu rutina',
      '作息一变就便秘',
    ],
    theme: [
      'Your own rhythm. Trips, new shifts and new homes unsettle small habits. This can be a moment to think about what helps you feel at home.',
      'Tu propio ritmo. Los viajes, los turnos nuevos y las mudanzas alteran las pequeñas costumbres. Puede ser un momento para pensar en lo que te hace sentir en casa.',
      '自己的节奏。出门、换班、搬家，都会打乱日常的小习惯。可以趁这时想想，什么能让你有在家的感觉。',
    ],
    questions: [
      [
        'What has changed in your days recently?',
        '¿Qué ha cambiado en tus días últimamente?',
        '最近，你的日子有了什么变化？',
      ],
      ['Which small routine do you miss?', '¿Qué pequeña rutina extrañas?', '你想念哪个小习惯？'],
      [
        'When do you have time that nobody interrupts?',
        '¿Cuándo tienes un rato sin que nadie te interrumpa?',
        '你什么时候能有一段没人打扰的时间？',
      ],
    ],
  },
  {
    id: 'queasy-before-event',
    signal: [
      'Mild nausea before something you dread',
      'Náusea leve antes de algo que no quieres hacer',
      '面对不想做的事，有点恶心',
    ],
    theme: [
      'Reluctance. We call some things hard to stomach. The phrase can be a way into thinking about your limits, and about how much say you have.',
      'No querer. De algunas cosas decimos que nos revuelven el estómago. La frase puede ayudarte a pensar en tus límites y en cuánto puedes decidir.',
      '不情愿。有些事，我们会说它“让人倒胃口”。可以从这句话出发，想想你的界限，以及你有多少选择的余地。',
    ],
    questions: [
      [
        'Which part of it do you dread the most?',
        '¿Qué parte es la que más te cuesta?',
        '这件事里，你最抵触的是哪一部分？',
      ],
      [
        'Is there any of it that you could decline or change?',
        '¿Hay algo de eso que podrías rechazar o cambiar?',
        '有没有哪一部分，是可以拒绝或调整的？',
      ],
      [
        'What kind thing could be waiting for you afterward?',
        '¿Qué cosa agradable podría esperarte al terminar?',
        '结束以后，可以给自己安排点什么好事？',
      ],
    ],
  },
];
