import type { BodySignal } from './signal';

export const skin: BodySignal[] = [
  {
    id: 'itchy-skin',
    signal: [
      'A passing itch on busy days',
      'Comezón pasajera en días de mucho ajetreo',
      '忙乱时皮肤一阵发痒',
    ],
    theme: [
      'Irritation. We say that things get under our skin. The saying can help you name small annoyances that have been adding up.',
      'La irritación. Hay días en que todo está a flor de piel. La expresión puede ayudarte a nombrar las pequeñas molestias que se han ido sumando.',
      '烦躁。心里不痛快时，我们会说“浑身不自在”。可以借这句话，数一数那些慢慢攒起来的小烦恼。',
    ],
    questions: [
      [
        'What has been getting on your nerves?',
        '¿Qué te ha estado sacando de quicio?',
        '最近有什么事总让你心烦？',
      ],
      [
        'Where would you like a little more space?',
        '¿Dónde te gustaría tener un poco más de espacio?',
        '在哪些地方，你想要多一点空间？',
      ],
      [
        'What soothes you, even for a minute?',
        '¿Qué te calma, aunque sea por un minuto?',
        '什么能让你舒坦下来，哪怕只有一分钟？',
      ],
    ],
  },
  {
    id: 'occasional-pimples',
    signal: [
      'A few pimples before an important day',
      'Granitos antes de un día importante',
      '重要的日子前冒痘',
    ],
    theme: [
      'The wish to be accepted. A spot can look enormous in the mirror and go unseen by everyone else. It offers a chance to listen to how you speak to yourself.',
      'El deseo de aceptación. Un granito puede verse enorme en el espejo y pasar inadvertido para el resto. Es una ocasión para escuchar cómo te hablas.',
      '希望被接纳。一颗痘，在镜子里大得不得了，别人却可能根本没看见。可以趁这时听听，你是怎么对自己说话的。',
    ],
    questions: [
      [
        'What do you say to yourself in the mirror?',
        '¿Qué te dices frente al espejo?',
        '照镜子时，你会对自己说什么？',
      ],
      [
        'What would you say to a friend in your place?',
        '¿Qué le dirías a alguien querido en tu lugar?',
        '如果换成朋友，你会对对方说什么？',
      ],
      [
        'What do you hope people remember about you?',
        '¿Qué te gustaría que la gente recordara de ti?',
        '你希望别人记住你的什么？',
      ],
    ],
  },
  {
    id: 'dry-skin',
    signal: ['Dry skin or chapped lips', 'Piel seca o labios partidos', '皮肤干燥，嘴唇起皮'],
    theme: [
      'Everyday tenderness. Skin meets the weather on your behalf all day. Tending to it can be a moment to think about the care you would like to receive.',
      'La ternura de cada día. La piel enfrenta el clima por ti a toda hora. Atenderla puede ser un momento para pensar en el cuidado que te gustaría recibir.',
      '日常的温柔。皮肤整天替你挡着风吹日晒。照料它的时候，也可以想想你希望得到怎样的照顾。',
    ],
    questions: [
      [
        'What have you been weathering lately?',
        '¿Qué temporal te ha tocado pasar últimamente?',
        '最近，你经历了哪些风吹雨打？',
      ],
      [
        'What makes you feel cared for?',
        '¿Qué te hace sentir que te cuidan?',
        '什么会让你觉得被人放在心上？',
      ],
      [
        'Which two-minute kindness could you give yourself?',
        '¿Qué gesto amable de dos minutos podrías regalarte?',
        '花两分钟，你可以为自己做件什么贴心的小事？',
      ],
    ],
  },
  {
    id: 'goosebumps',
    signal: ['Goosebumps when you aren’t cold', 'Piel de gallina sin tener frío', '不冷却起鸡皮疙瘩'],
    theme: [
      'Being moved. A song, a memory or a few words can reach you before you know why. You might follow the shiver back to what touched you.',
      'Conmoverse. Una canción, un recuerdo o unas palabras pueden llegarte antes de que sepas por qué. Puedes seguir ese escalofrío hasta lo que te tocó.',
      '被触动。一首歌、一段回忆或几句话，常常在你明白之前就打动了你。可以顺着这种感觉，找找是什么碰到了你。',
    ],
    questions: [
      [
        'What were you hearing, seeing or remembering?',
        '¿Qué estabas oyendo, viendo o recordando?',
        '当时你听到、看到或想起了什么？',
      ],
      [
        'Was it closer to wonder or to unease?',
        '¿Se parecía más al asombro o a la inquietud?',
        '那更像是惊叹，还是不安？',
      ],
      [
        'What moves you that you would like more of?',
        '¿Qué te conmueve y quisieras vivir más seguido?',
        '有什么打动你的东西，是你想多遇见一些的？',
      ],
    ],
  },
];
