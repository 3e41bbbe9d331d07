import type { BodySignal } from './signal';

export const whole: BodySignal[] = [
  {
    id: 'everyday-tiredness',
    signal: [
      'Tiredness after a demanding week',
      'Cansancio después de una semana exigente',
      '忙完一周，浑身疲惫',
    ],
    theme: [
      'Permission to rest. Fields lie fallow and tides go out. Tiredness can be an occasion to think about what you were taught about stopping.',
      'El permiso de descansar. La tierra reposa y la marea baja. El cansancio puede ser una ocasión para pensar en lo que te enseñaron sobre detenerte.',
      '允许自己休息。田地要休耕，潮水也会退。累的时候，可以想想从小到大，别人是怎么跟你说“停下来”这件事的。',
    ],
    questions: [
      [
        'Do you feel that rest has to be earned?',
        '¿Sientes que el descanso hay que ganárselo?',
        '你会觉得，休息是要先挣来的吗？',
      ],
      [
        'Which do you need most: sleep, quiet or company?',
        '¿Qué necesitas más: sueño, silencio o compañía?',
        '睡眠、安静和陪伴，你现在最需要哪一样？',
      ],
      [
        'What could stay undone this week?',
        '¿Qué podría quedarse sin hacer esta semana?',
        '这一周，有什么可以先不做？',
      ],
    ],
  },
  {
    id: 'restless-night',
    signal: [
      'A night of poor sleep, or waking at 3 a.m.',
      'Dormir mal una noche o despertar de madrugada',
      '偶尔睡不着，或半夜醒来',
    ],
    theme: [
      'Keeping watch. Someone awake in the dark is like a lookout while others sleep. You might ask what you are watching over, and whether it can wait for daylight.',
      'Hacer guardia. Quien no duerme en la oscuridad se parece a un vigía. Puedes preguntarte qué estás cuidando y si puede esperar a que amanezca.',
      '守夜。黑夜里醒着的人，像是在替熟睡的人站岗。可以问问自己在守着什么，它能不能等到天亮。',
    ],
    questions: [
      ['What is on your mind at that hour?', '¿Qué te ronda a esa hora?', '那个时候，你心里在想什么？'],
      [
        'How does the same thing look at noon?',
        '¿Cómo se ve eso mismo al mediodía?',
        '同一件事，到了中午再看是什么样？',
      ],
      [
        'What would feel restful, even without sleep?',
        '¿Qué te daría descanso, aunque no duermas?',
        '就算睡不着，做什么也能让你歇一歇？',
      ],
    ],
  },
  {
    id: 'cannot-relax',
    signal: [
      'Tense muscles and trouble relaxing',
      'Músculos tensos y dificultad para relajarte',
      '肌肉紧绷，放松不下来',
    ],
    theme: [
      'Being ready for anything. Armor is useful, and heavy too. The image can help you think about when you need yours, and where you can take it off.',
      'Estar en guardia. Una armadura es útil y también pesa. La imagen puede ayudarte a pensar cuándo necesitas la tuya y dónde puedes quitártela.',
      '随时待命。盔甲有用，也很沉。可以借这个画面想想，你什么时候需要它，又在哪里可以把它卸下来。',
    ],
    questions: [
      [
        'What do you feel you have to be ready for?',
        '¿Ante qué sientes que debes estar alerta?',
        '你觉得自己必须随时应对什么？',
      ],
      [
        'Where, or with whom, do you feel safest?',
        '¿Dónde o con quién te sientes más a salvo?',
        '在哪里，或和谁在一起，你最有安全感？',
      ],
      [
        'Is there a part of your body that feels all right just now?',
        '¿Hay alguna parte de tu cuerpo que se sienta bien ahora?',
        '此刻，身体有没有哪个地方是舒服的？',
      ],
    ],
  },
  {
    id: 'afternoon-slump',
    signal: [
      'Yawning and feeling sleepy in the afternoon',
      'Bostezos y sueño por la tarde',
      '下午犯困，哈欠连天',
    ],
    theme: [
      'Ebb and flow. No day runs at one speed. The slow stretch can be a prompt to notice what drains your interest and what brings it back.',
      'El vaivén del día. Ningún día va a una sola velocidad. El tramo lento puede invitarte a notar qué te apaga el interés y qué te lo devuelve.',
      '有起有落。没有哪一天是匀速的。慢下来的这一段，正好可以留意：什么让你提不起劲，什么又让你来了精神。',
    ],
    questions: [
      [
        'Which parts of the day make you feel most alive?',
        '¿En qué momentos del día sientes más vida?',
        '一天里，哪些时候你最有精神？',
      ],
      [
        'What have you been curious about lately?',
        '¿Qué te ha dado curiosidad últimamente?',
        '最近，你对什么感到好奇？',
      ],
      [
        'How would you arrange the day if it were up to you?',
        '¿Cómo organizarías el día si dependiera de ti?',
        '如果全由你来定，你会怎样安排一天？',
      ],
    ],
  },
];
