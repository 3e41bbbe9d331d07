import type { BodySignal } from './signal';

export const chest: BodySignal[] = [
  {
    id: 'sighing',
    signal: ['Sighing often', 'Suspirar a cada rato', '常常叹气'],
    theme: [
      'Longing, or letting go. A sigh can mark weariness, relief or missing someone. You could treat it as a comma in the day, and see what comes after it.',
      'Añorar o soltar. Un suspiro puede acompañar el cansancio, el alivio o la nostalgia. Puedes tomarlo como una coma en el día y ver qué viene después.',
      '想念，或是放下。一声叹息里，可以有疲惫，有释然，也有牵挂。不妨把它当作一天里的逗号，看看后面跟着什么。',
    ],
    questions: [
      [
        'If your last sigh had words, what would they be?',
        'Si tu último suspiro tuviera palabras, ¿cuáles serían?',
        '如果刚才那声叹息会说话，它会说什么？',
      ],
      [
        'Is there someone or something that you miss?',
        '¿Extrañas algo o a alguien?',
        '你在想念什么人、什么事吗？',
      ],
      ['What would bring a sigh of relief?', '¿Qué te haría suspirar de alivio?', '什么事能让你松一口气？'],
    ],
  },
  {
    id: 'holding-breath',
    signal: [
      'Holding your breath while you concentrate',
      'Contener la respiración al concentrarte',
      '专心时不自觉屏住呼吸',
    ],
    theme: [
      'Waiting for what comes next. We hold our breath before news and over a full inbox. It can be an image for a life that is on pause until something is settled.',
      'Esperar lo que viene. Contenemos el aliento ante una noticia o una pila de mensajes. Puede ser la imagen de una vida en pausa hasta que algo se resuelva.',
      '等一个结果。等消息、回信息的时候，人常会屏住呼吸。这有点像把生活按了暂停，要等某件事落定才继续。',
    ],
    questions: [
      [
        'What are you waiting to hear or to finish?',
        '¿Qué estás esperando saber o terminar?',
        '你在等什么消息，或等什么事做完？',
      ],
      [
        'What have you put off until it is over?',
        '¿Qué has dejado para cuando eso pase?',
        '有什么被你留到了“等这阵子过去”？',
      ],
      [
        'Could you have a little of that now?',
        '¿Podrías darte un poco de eso ahora?',
        '现在能不能先给自己一点点？',
      ],
    ],
  },
  {
    id: 'heartbeat-before-event',
    signal: [
      'A quicker heartbeat just before a big moment',
      'Latidos más rápidos justo antes de algo importante',
      '重要时刻到来前心跳加快',
    ],
    theme: [
      'Something that matters. Fear and excitement can feel much alike. The minutes before an exam or a conversation can show you what you hope for.',
      'Algo que importa. El miedo y la ilusión pueden sentirse muy parecidos. Los minutos antes de un examen o una conversación pueden mostrarte lo que esperas.',
      '在乎的事。害怕和期待，感觉常常很像。考试或谈话前的那几分钟，也许能让你看清自己在盼望什么。',
    ],
    questions: [
      ['What do you hope will happen?', '¿Qué te gustaría que pasara?', '你希望发生什么？'],
      [
        'What helped the last time you faced something like this?',
        '¿Qué te ayudó la última vez que viviste algo así?',
        '上一次遇到类似的事，是什么帮了你？',
      ],
      [
        'What will still be true about you, however it goes?',
        '¿Qué seguirá siendo cierto de ti, salga como salga?',
        '不管结果如何，你身上有什么是不会变的？',
      ],
    ],
  },
  {
    id: 'hiccups',
    signal: ['A short bout of hiccups', 'Un rato de hipo', '一阵打嗝'],
    theme: [
      'Interruption. Hiccups arrive uninvited and leave when they please. They make a lighthearted prompt for thinking about what you can’t control.',
      'La interrupción. El hipo llega sin invitación y se va cuando quiere. Es un pretexto ligero para pensar en lo que no puedes controlar.',
      '被打断。打嗝总是不请自来，想走才走。正好可以轻松地想一想，那些由不得你的事。',
    ],
    questions: [
      [
        'How do you feel when a plan is interrupted?',
        '¿Qué sientes cuando se interrumpe un plan?',
        '计划被打断时，你是什么感觉？',
      ],
      [
        'What might pass by itself, given time?',
        '¿Qué podría pasar solo, con un poco de tiempo?',
        '有什么事，给点时间也许就自己过去了？',
      ],
      [
        'Which past mishap makes you laugh now?',
        '¿Qué contratiempo de antes hoy te da risa?',
        '过去哪个小意外，现在想起来会让你笑？',
      ],
    ],
  },
];
