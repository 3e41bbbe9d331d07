import type { BodySignal } from './signal';

export const face: BodySignal[] = [
  {
    id: 'clenched-jaw',
    signal: [
      'A clenched jaw or grinding teeth',
      'Mandíbula apretada o rechinar de dientes',
      '下巴紧绷，咬牙或磨牙',
    ],
    theme: [
      'Holding on and holding back. We speak of gritting our teeth to get through something. The phrase may bring to mind what you are enduring, or an anger with nowhere to go.',
      'Aguantar y contenerse. Hablamos de apretar los dientes para salir adelante. La frase quizá te recuerde algo que estás soportando, o un enojo que no tiene adónde ir.',
      '硬撑与忍耐。我们常说“咬咬牙就过去了”。这句话也许会让你想起正在扛着的事，或是一股没处去的火气。',
    ],
    questions: [
      [
        'What have you been getting through lately?',
        '¿Qué has estado aguantando últimamente?',
        '最近，你在咬牙坚持什么？',
      ],
      [
        'If it were safe to say anything, what would you say?',
        'Si pudieras decir lo que fuera sin riesgo, ¿qué dirías?',
        '如果说什么都是安全的，你想说什么？',
      ],
      [
        'Where do you get to stop being strong?',
        '¿Dónde puedes dejar de ser fuerte?',
        '在哪里，你可以不用那么坚强？',
      ],
    ],
  },
  {
    id: 'tired-eyes',
    signal: ['Tired or dry eyes', 'Ojos cansados o secos', '眼睛疲劳、干涩'],
    theme: [
      'Having seen enough for now. Screens, news and people all ask for your attention. Tired eyes can be an occasion to choose what gets it.',
      'Haber visto suficiente por ahora. Las pantallas, las noticias y la gente piden tu atención. La vista cansada puede ser una ocasión para elegir a qué se la das.',
      '暂时看得够多了。屏幕、新闻和身边的人都想要你的注意力。眼睛累的时候，正好可以想想要把它留给什么。',
    ],
    questions: [
      ['What have you been keeping an eye on?', '¿De qué has estado pendiente?', '你一直在盯着什么？'],
      [
        'What could you look away from for one evening?',
        '¿Qué podrías dejar de mirar por una noche?',
        '有什么是可以一个晚上不去看的？',
      ],
      [
        'What do you love to rest your eyes on?',
        '¿En qué te gusta descansar la mirada?',
        '看着什么的时候，你觉得最舒服？',
      ],
    ],
  },
  {
    id: 'twitching-eyelid',
    signal: ['A twitching eyelid', 'Un tic en el párpado', '眼皮跳'],
    theme: [
      'Small things asking to be noticed. A flutter that nobody else can see makes a fitting image for needs that seem too minor to mention.',
      'Lo pequeño que pide atención. Un temblorcito que nadie más ve es una buena imagen de las necesidades que parecen demasiado chicas para mencionarlas.',
      '想被留意的小事。别人看不见的轻轻一跳，很像那些小到不好意思开口的需要。',
    ],
    questions: [
      [
        'Is something small bothering you more than you let on?',
        '¿Hay algo pequeño que te molesta más de lo que muestras?',
        '有没有哪件小事，其实比你表现出来的更让你在意？',
      ],
      [
        'When did you last have a real break?',
        '¿Cuándo fue tu última pausa de verdad?',
        '上一次真正歇下来，是什么时候？',
      ],
      [
        'What tiny change would make this week easier?',
        '¿Qué cambio mínimo te haría más fácil esta semana?',
        '什么小改变能让这一周轻松一点？',
      ],
    ],
  },
  {
    id: 'blushing',
    signal: ['Blushing, or cheeks that turn red', 'Sonrojarse o sentir la cara roja', '容易脸红，脸颊发热'],
    theme: [
      'Being seen. A blush shows before you choose to show it. It can open a reflection on how it feels to be noticed, and on how much you care.',
      'Que te vean. El rubor aparece antes de que decidas mostrarlo. Puede abrir una reflexión sobre lo que sientes cuando te miran y sobre cuánto te importan las cosas.',
      '被人看见。脸红总是不等你同意就来了。可以借此想想，被人注意是什么感觉，你又有多在乎。',
    ],
    questions: [
      [
        'Whose opinion feels most important in those moments?',
        '¿La opinión de quién te importa más en esos momentos?',
        '那些时候，你最在意谁的看法？',
      ],
      [
        'What do you feel toward someone else who blushes?',
        '¿Qué sientes cuando otra persona se sonroja?',
        '看到别人脸红，你会怎么看对方？',
      ],
      [
        'With whom is it fine to be awkward?',
        '¿Con quién no pasa nada si metes la pata?',
        '在谁面前，出点糗也没关系？',
      ],
    ],
  },
];
