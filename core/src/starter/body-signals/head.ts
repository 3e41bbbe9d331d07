import type { BodySignal } from './signal';

export const head: BodySignal[] = [
  {
    id: 'everyday-headache',
    signal: [
      'A mild headache at the end of the day',
      'Dolor de cabeza leve al final del día',
      '一天下来有点头痛',
    ],
    theme: [
      'Too much to hold at once. A full head can be an image for the lists, decisions and other people’s needs that you keep track of, often without anyone noticing.',
      'Demasiadas cosas a la vez. Una cabeza cargada puede servir de imagen para las listas, las decisiones y las necesidades ajenas que llevas en mente, muchas veces sin que nadie lo note.',
      '要记挂的事太多。可以把发沉的脑袋当作一个比喻：那些清单、决定和别人的需要，你都放在心上，却常常没人留意。',
    ],
    questions: [
      [
        'What have you been keeping in mind all day?',
        '¿Qué has tenido en la mente todo el día?',
        '今天一整天，你都在惦记什么？',
      ],
      [
        'Which part of it could wait on paper until tomorrow?',
        '¿Qué parte podría esperar en un papel hasta mañana?',
        '其中哪些可以先写在纸上，明天再说？',
      ],
      [
        'What would a quieter evening look like?',
        '¿Cómo sería una noche más tranquila?',
        '一个安静些的晚上，会是什么样子？',
      ],
    ],
  },
  {
    id: 'foggy-head',
    signal: [
      'A foggy head and trouble concentrating',
      'Mente nublada y poca concentración',
      '脑子发木，注意力难集中',
    ],
    theme: [
      'Not knowing yet. In fog, people slow down and look only as far as the next step. You might use the image to think about what is still undecided in your life.',
      'Todavía no saber. En la niebla se avanza despacio y solo se mira el paso siguiente. Puedes usar esa imagen para pensar en lo que aún no está decidido en tu vida.',
      '还没有答案。起雾的时候，人会放慢脚步，只看眼前的一步。你可以借这个画面，想想生活里那些还没定下来的事。',
    ],
    questions: [
      [
        'What are you expecting yourself to have figured out already?',
        '¿Qué sientes que ya deberías tener resuelto?',
        '有什么事，你觉得自己早该想明白了？',
      ],
      [
        'What is one small step that you can see from here?',
        '¿Qué paso pequeño alcanzas a ver desde aquí?',
        '从这里看得清的一小步是什么？',
      ],
      [
        'At what time of day do things feel clearest?',
        '¿A qué hora del día ves las cosas más claras?',
        '一天里，你什么时候觉得最清醒？',
      ],
    ],
  },
  {
    id: 'racing-thoughts',
    signal: ['Thoughts that race at bedtime', 'Pensamientos que no paran al acostarte', '一躺下就胡思乱想'],
    theme: [
      'Waiting for a turn to speak. Bedtime may be the first quiet moment of the day. Think of those thoughts as visitors who found no other time to knock.',
      'Esperar turno para hablar. La hora de dormir quizá sea el primer silencio del día. Imagina esos pensamientos como visitas que no encontraron otro momento para tocar la puerta.',
      '等着被听见。睡前也许是一天中第一个安静的时刻。不妨把这些念头想成访客，它们只是没找到别的时间来敲门。',
    ],
    questions: [
      [
        'Which thought comes back most often?',
        '¿Qué pensamiento vuelve más seguido?',
        '哪个念头回来得最勤？',
      ],
      [
        'Could it have ten minutes of your time in daylight?',
        '¿Podrías darle diez minutos durante el día?',
        '能不能在白天留十分钟给它？',
      ],
      [
        'What is already enough for today?',
        '¿Qué fue ya suficiente por hoy?',
        '今天有哪些事，做到这里就够了？',
      ],
    ],
  },
  {
    id: 'tight-forehead',
    signal: ['A tight forehead or a frown', 'Frente tensa o ceño fruncido', '额头发紧，总皱着眉'],
    theme: [
      'Trying hard to get it right. A knitted brow is the classic picture of effort, and can be a prompt to look at the standards you are living under.',
      'El empeño de hacerlo bien. El ceño fruncido es la imagen clásica del esfuerzo, y puede invitarte a mirar las exigencias con las que vives.',
      '很想把事情做好。紧锁的眉头，是用力的经典模样。可以借它看一看，你正生活在怎样的要求之下。',
    ],
    questions: [
      [
        'What are you working hard to solve?',
        '¿Qué te estás esforzando por resolver?',
        '你正在努力解决什么？',
      ],
      [
        'Where would “good enough” really be enough?',
        '¿En qué bastaría de verdad con un «así está bien»?',
        '在哪些事上，“差不多”其实就够了？',
      ],
      [
        'Who are you with when your face softens?',
        '¿Con quién se te suaviza la cara?',
        '和谁在一起时，你的眉头会舒展开？',
      ],
    ],
  },
];
