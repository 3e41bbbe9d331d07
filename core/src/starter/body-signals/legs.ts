import type { BodySignal } from './signal';

export const legs: BodySignal[] = [
  {
    id: 'bouncing-leg',
    signal: [
      'A bouncing leg or restless feet',
      'Mover la pierna sin parar o tener los pies inquietos',
      '抖腿，脚闲不住',
    ],
    theme: [
      'Wanting to get going. A leg that moves while you sit looks like a journey with nowhere to go. It may bring to mind something you are eager to begin, or to leave.',
      'Ganas de avanzar. Una pierna que se mueve bajo la mesa parece un viaje sin destino. Quizá te recuerde algo que quieres empezar, o dejar.',
      '想动起来。人坐着，腿却在动，像一段没处可去的旅程。它也许会让你想到某件急着开始，或急着离开的事。',
    ],
    questions: [
      [
        'Where would you go if you could get up right now?',
        '¿Adónde irías si pudieras levantarte ahora mismo?',
        '如果现在就能起身，你想去哪里？',
      ],
      [
        'What is moving more slowly than you would like?',
        '¿Qué avanza más lento de lo que quisieras?',
        '什么事的进展，比你希望的要慢？',
      ],
      [
        'What kind of movement feels good to you?',
        '¿Qué forma de moverte disfrutas?',
        '怎样活动身体，会让你觉得舒服？',
      ],
    ],
  },
  {
    id: 'heavy-legs',
    signal: [
      'Heavy, tired legs in the evening',
      'Piernas pesadas y cansadas por la tarde',
      '到了傍晚，双腿又沉又累',
    ],
    theme: [
      'A long road. When the way ahead takes all of your attention, the distance behind is easy to forget. Tired legs can be a reason to look back at it.',
      'Un camino largo. Cuando lo que falta se lleva toda la atención, es fácil olvidar lo recorrido. Las piernas cansadas pueden ser un motivo para mirar atrás.',
      '走了很长的路。只顾着看前面，就容易忘了身后已经走过多远。腿累的时候，正好回头看一看。',
    ],
    questions: [
      [
        'How far have you come in the past year?',
        '¿Cuánto has recorrido en el último año?',
        '过去这一年，你走过了些什么？',
      ],
      [
        'Which part of your week feels most uphill?',
        '¿Qué parte de tu semana se te hace más cuesta arriba?',
        '一周里，哪一段最像在爬坡？',
      ],
      [
        'Where is your next place to rest?',
        '¿Cuál es tu próxima parada para descansar?',
        '下一个可以歇脚的地方在哪里？',
      ],
    ],
  },
  {
    id: 'stiff-knees',
    signal: [
      'Stiff knees after sitting for a long time',
      'Rodillas rígidas tras mucho rato en una silla',
      '坐久了膝盖发僵',
    ],
    theme: [
      'Bending and standing firm. Knees do both, which makes them a handy image for choosing when to adapt and when to hold your ground.',
      'Ceder y mantenerse firme. Las rodillas hacen las dos cosas, y por eso son una buena imagen para pensar cuándo adaptarte y cuándo sostener tu lugar.',
      '能屈能伸。膝盖既能弯，也能站直，很适合用来想一想：什么时候该变通，什么时候该坚持。',
    ],
    questions: [
      [
        'Where have you been doing most of the adapting?',
        '¿En qué te ha tocado adaptarte casi siempre a ti?',
        '在哪些事上，总是你在迁就？',
      ],
      ['What do you want to stand firm on?', '¿En qué quieres mantenerte firme?', '有什么是你想坚持的？'],
      [
        'Where might giving a little be a relief?',
        '¿En qué sería un alivio ceder un poco?',
        '在哪件事上，让一步反而会轻松？',
      ],
    ],
  },
  {
    id: 'sore-feet',
    signal: [
      'Sore feet after a day of standing',
      'Dolor de pies tras un día sin sentarte',
      '站了一天，脚酸脚痛',
    ],
    theme: [
      'Having a place to stand. Feet are an old image for belonging. Taking off your shoes can be a moment to think about where you feel you have arrived.',
      'Tener dónde pisar. Los pies son una vieja imagen del arraigo. Quitarte los zapatos puede ser un momento para pensar dónde sientes que ya llegaste.',
      '落脚的地方。人们常用“站稳脚跟”来说归属。脱下鞋的那一刻，可以想想哪里让你觉得“到家了”。',
    ],
    questions: [
      ['Where do you feel that you belong?', '¿Dónde sientes que perteneces?', '哪里让你有归属感？'],
      [
        'What stays steady when other things change?',
        '¿Qué se mantiene firme cuando lo demás cambia?',
        '别的都在变的时候，什么一直没变？',
      ],
      [
        'How do you mark the end of a working day?',
        '¿Cómo marcas el final de tu jornada?',
        '你用什么方式告诉自己，今天收工了？',
      ],
    ],
  },
];
