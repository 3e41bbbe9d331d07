import type { BodySignal } from './signal';

export const neck: BodySignal[] = [
  {
    id: 'stiff-neck',
    signal: ['A stiff neck after hours at a desk', 'Cuello tenso tras horas de escritorio', '久坐后脖子僵硬'],
    theme: [
      'Facing one way for a long time. When turning your head takes effort, you might think about what has filled your view, and what lies just to the side of it.',
      'Mirar mucho tiempo hacia un solo lado. Cuando cuesta girar la cabeza, puedes pensar en lo que ha ocupado toda tu vista y en lo que queda justo a un costado.',
      '朝一个方向看了太久。转头有些费劲的时候，可以想想是什么占满了你的视线，旁边又有些什么。',
    ],
    questions: [
      [
        'What has had all of your attention?',
        '¿Qué se ha llevado toda tu atención?',
        '是什么占去了你全部的注意力？',
      ],
      [
        'How might a kind friend see the same situation?',
        '¿Cómo vería la misma situación alguien que te quiere?',
        '同一件事，关心你的朋友会怎么看？',
      ],
      ['What would you like to turn toward?', '¿Hacia qué te gustaría voltear?', '你想把目光转向什么？'],
    ],
  },
  {
    id: 'raised-shoulders',
    signal: ['Tense shoulders that creep upward', 'Hombros tensos o encogidos', '肩膀紧绷，不自觉耸肩'],
    theme: [
      'Responsibility. Many languages put duties on the shoulders. The image invites you to take stock of what you carry, and of who else could take a corner.',
      'La responsabilidad. En muchos idiomas, los deberes se llevan sobre los hombros. La imagen invita a repasar lo que cargas y quién más podría sostener una parte.',
      '责任。在许多语言里，担子都是落在肩上的。可以借这个画面清点一下：你挑着些什么，谁又能搭把手。',
    ],
    questions: [
      [
        'What are you responsible for right now?',
        '¿De qué te estás haciendo cargo ahora?',
        '眼下，你肩上都有哪些事？',
      ],
      [
        'Which of those things did you get to choose?',
        '¿Cuáles de esas cosas pudiste elegir?',
        '其中哪些是你自己选的？',
      ],
      [
        'What help would be easiest to ask for?',
        '¿Qué ayuda te sería más fácil pedir?',
        '哪一种帮助，你最容易开口去要？',
      ],
    ],
  },
  {
    id: 'lump-in-throat',
    signal: [
      'A tight throat when feelings rise',
      'Un nudo en la garganta al emocionarte',
      '情绪上来时喉咙发紧、哽咽',
    ],
    theme: [
      'Words and tears that are waiting. Being choked up is an old image for a feeling that is bigger than the moment has room for.',
      'Palabras y lágrimas en espera. El nudo en la garganta es una vieja imagen de lo que se siente cuando una emoción no cabe en el momento.',
      '还没说出的话，还没落下的泪。“哽咽”形容的，正是那种一时装不下的感受。',
    ],
    questions: [
      [
        'What was happening the last time you noticed it?',
        '¿Qué estaba pasando la última vez que lo notaste?',
        '上一次有这种感觉时，发生了什么？',
      ],
      [
        'Is there something you would rather write than say?',
        '¿Hay algo que preferirías escribir en vez de decirlo?',
        '有没有什么话，写下来比说出口容易？',
      ],
      [
        'Where, or with whom, could you cry if you wanted to?',
        '¿Dónde o con quién podrías llorar si quisieras?',
        '想哭的时候，你可以去哪里，或者找谁？',
      ],
    ],
  },
  {
    id: 'tired-voice',
    signal: [
      'A tired or hoarse voice after talking',
      'Voz cansada o ronca después de hablar',
      '话说多了，嗓子沙哑',
    ],
    theme: [
      'Being heard. After a day of explaining, answering and reassuring, a worn voice can be a cue to ask who listens to you.',
      'Que te escuchen. Tras un día de explicar, responder y tranquilizar, la voz gastada puede ser una ocasión para preguntarte quién te escucha a ti.',
      '被人倾听。解释、回应、安慰了一整天之后，不妨借沙哑的声音问问自己：谁来听你说呢？',
    ],
    questions: [
      [
        'What do you find yourself repeating?',
        '¿Qué te toca repetir una y otra vez?',
        '有什么话，你总在一遍遍地说？',
      ],
      [
        'Who understands you without much explaining?',
        '¿Quién te entiende sin muchas explicaciones?',
        '谁不用你多解释，就能懂你？',
      ],
      [
        'How would you spend an hour of silence?',
        '¿Cómo pasarías una hora de silencio?',
        '如果有一个小时不用说话，你想怎么过？',
      ],
    ],
  },
];
