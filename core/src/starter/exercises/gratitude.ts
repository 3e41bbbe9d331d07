import type { Exercise } from '../../contracts/content';
import { step } from './step';

export const GRATITUDE: Exercise[] = [
  {
    id: 'three-good-things',
    category: 'gratitude',
    title: { en: 'Three good things', es: 'Tres cosas buenas', zh: '三件好事' },
    summary: {
      en: 'Look back over the past day for three things that went all right. They don’t cancel what hurts; they just get noticed too.',
      es: 'Repasa tu día y encuentra tres cosas que estuvieron bien. No borran lo que duele, pero también merecen un lugar.',
      zh: '回想过去一天，找出三件还不错的事。它们不会抵消难过，只是也值得被看见。',
    },
    minutes: 2,
    pattern: null,
    steps: [
      step(
        20,
        'Let the past day play back slowly, from when you woke up.',
        'Repasa despacio tu día, desde que despertaste.',
        '从醒来那一刻起，把过去的一天慢慢回放一遍。',
      ),
      step(
        35,
        'Stop at one moment that felt good, or just less bad. A taste, a message, a seat on the bus.',
        'Detente en un momento agradable, o menos malo. Un sabor, un mensaje, un asiento libre.',
        '停在一个舒服的、或没那么糟的瞬间。一口好吃的，一条消息，车上的一个空位。',
      ),
      step(
        35,
        'Find a second one. Who or what made it possible?',
        'Busca un segundo momento. ¿Quién o qué lo hizo posible?',
        '再找第二件。是谁，或是什么，让它发生的？',
      ),
      step(
        30,
        'And a third, however small. In a moment you will write them down.',
        'Y un tercero, por pequeño que sea. Enseguida vas a escribirlos.',
        '还有第三件，再小也行。等一下把它们写下来。',
      ),
    ],
  },
  {
    id: 'small-comforts',
    category: 'gratitude',
    title: { en: 'Small comforts', es: 'Pequeños consuelos', zh: '身边的小安慰' },
    summary: {
      en: 'For days when gratitude feels out of reach. Start with what is within arm’s length.',
      es: 'Para los días en que agradecer queda muy lejos. Empieza por lo que tienes al alcance de la mano.',
      zh: '适合怎么也感恩不起来的日子。就从伸手够得着的东西开始。',
    },
    minutes: 1,
    pattern: null,
    steps: [
      step(
        20,
        'Find something nearby that keeps you warm, dry or comfortable.',
        'Busca algo cercano que te dé abrigo o comodidad.',
        '在身边找一样让你暖和或舒服的东西。',
      ),
      step(
        20,
        'Find something that makes your day a little easier.',
        'Busca algo que te haga el día un poco más fácil.',
        '再找一样让日子省心一点的东西。',
      ),
      step(
        20,
        'Find something you simply like looking at.',
        'Busca algo que simplemente te guste mirar.',
        '最后找一样你看着就喜欢的东西。',
      ),
    ],
  },
  {
    id: 'someone-who-helped',
    category: 'gratitude',
    title: { en: 'Someone who helped', es: 'Alguien que te ayudó', zh: '帮过你的人' },
    summary: {
      en: 'Spend a few minutes with the memory of a person who made things easier, last week or years ago.',
      es: 'Pasa unos minutos con el recuerdo de alguien que te hizo la vida más fácil, hace una semana o hace años.',
      zh: '花几分钟，想想那个曾让你轻松一些的人，不管是上周，还是很多年前。',
    },
    minutes: 3,
    pattern: null,
    steps: [
      step(
        40,
        'Think of someone who was good to you. A stranger counts.',
        'Piensa en alguien que te trató bien. Puede ser una persona desconocida.',
        '想一个曾经对你好的人。陌生人也算。',
      ),
      step(
        50,
        'Remember one thing they did. Where were you? What did they say?',
        'Recuerda algo que hizo. ¿Dónde estaban? ¿Qué te dijo?',
        '回想对方做过的一件事。当时你们在哪里？对方说了什么？',
      ),
      step(
        45,
        'What was different for you because of it?',
        '¿Qué cambió para ti gracias a eso?',
        '因为这件事，你有了什么不同？',
      ),
      step(
        45,
        'Choose three things you would thank them for. You never have to send them.',
        'Elige tres cosas que le agradecerías. No tienes que enviárselas.',
        '想出三件你想道谢的事。不一定要告诉对方。',
      ),
    ],
  },
  {
    id: 'thank-your-body',
    category: 'gratitude',
    title: { en: 'Thank your body', es: 'Gracias, cuerpo', zh: '谢谢身体' },
    summary: {
      en: 'This is about what your body does for you, not how it looks. You can be tired of it and thank it too.',
      es: 'Se trata de lo que tu cuerpo hace por ti, no de cómo se ve. Aunque a veces te canse, puedes darle las gracias.',
      zh: '不谈外表，只看身体为你做了什么。就算对它有些厌倦，也可以说声谢谢。',
    },
    minutes: 4,
    pattern: null,
    steps: [
      step(
        30,
        'Rest a hand anywhere that feels comfortable, and notice its warmth.',
        'Apoya una mano donde te resulte cómodo y nota su calor.',
        '把一只手放在觉得舒服的地方，感受它的温度。',
      ),
      step(
        50,
        'Your breath kept going all night and all day without being asked. Follow it for a moment.',
        'Tu respiración siguió día y noche sin que se lo pidieras. Acompáñala un momento.',
        '不用你吩咐，呼吸就日夜不停。陪它一会儿。',
      ),
      step(
        55,
        'Think of something your body let you do lately: carry, cook, hug, get somewhere.',
        'Piensa en algo que tu cuerpo te permitió hace poco: cargar, cocinar, abrazar, llegar a un lugar.',
        '想一件最近身体帮你做到的事：提东西、做饭、拥抱，或去到某个地方。',
      ),
      step(
        55,
        'Remember something you enjoyed hearing, seeing or touching.',
        'Recuerda algo que disfrutaste oír, ver o tocar.',
        '回想一样你喜欢听、喜欢看或喜欢触摸的东西。',
      ),
      step(
        50,
        'If some part hurts or is tired, tell it: “I know you’re trying.” Then choose three thanks.',
        'Si alguna parte duele o está cansada, dile: “Sé que lo intentas”. Luego elige tres agradecimientos.',
        '如果哪里疼了、累了，就对它说：“辛苦你了。”然后选出三件想感谢的事。',
      ),
    ],
  },
  {
    id: 'credit-where-due',
    category: 'gratitude',
    title: { en: 'Give yourself credit', es: 'Reconoce lo tuyo', zh: '也谢谢自己' },
    summary: {
      en: 'It is easy to list what you didn’t do. This is the other list.',
      es: 'Es fácil hacer la lista de lo que no hiciste. Esta es la otra lista.',
      zh: '没做到的事，总是很容易列出来。这次来列另一张清单。',
    },
    minutes: 3,
    pattern: null,
    steps: [
      step(
        45,
        'Think of something you did lately even though it was hard. Getting up counts.',
        'Piensa en algo que hiciste hace poco aunque te costaba. Levantarte cuenta.',
        '想一件最近虽然很难、你还是做了的事。起床也算。',
      ),
      step(
        45,
        'Remember a time you were patient or kind, even if nobody saw.',
        'Recuerda una vez en que tuviste paciencia o fuiste amable, aunque nadie lo viera.',
        '回想一次你的耐心或善意，哪怕没有人看见。',
      ),
      step(
        50,
        'Think of a choice you made long ago that still helps you today.',
        'Piensa en una decisión de hace tiempo que todavía te ayuda.',
        '想一个你很久以前做的、至今还在帮你的决定。',
      ),
      step(
        40,
        'Say thank you for each one, using your own name. Leave out the “but.”',
        'Date las gracias por cada cosa, con tu nombre. Sin agregar ningún «pero».',
        '叫着自己的名字，为每一件事道谢。后面不要加“但是”。',
      ),
    ],
  },
  {
    id: 'a-good-memory',
    category: 'gratitude',
    title: { en: 'Visit a good memory', es: 'Visita un buen recuerdo', zh: '重温一段好时光' },
    summary: {
      en: 'Step back into a moment you are glad you had, and bring three details home.',
      es: 'Vuelve a un momento que te alegra haber vivido y trae contigo tres detalles.',
      zh: '回到一个让你庆幸经历过的时刻，带三个细节回来。',
    },
    minutes: 5,
    pattern: null,
    steps: [
      step(
        50,
        'Choose a time when you felt at ease. An ordinary afternoon will do.',
        'Elige un momento en que te sentiste en paz. Sirve una tarde cualquiera.',
        '选一段让你觉得自在的时光。一个平常的下午就可以。',
      ),
      step(
        60,
        'Look around inside it. What is the light like? Who is there?',
        'Mira a tu alrededor en ese recuerdo. ¿Cómo es la luz? ¿Quién está?',
        '在回忆里四处看看。光线是什么样的？有谁在？',
      ),
      step(
        60,
        'Add the sounds and smells, and the air on your skin.',
        'Agrega los sonidos, los olores y el aire en tu piel.',
        '再加上声音、气味，还有空气拂过皮肤的感觉。',
      ),
      step(
        80,
        'Stay with the best part. If you miss it too, there is room for both feelings.',
        'Quédate en la mejor parte. Si también sientes nostalgia, caben las dos cosas.',
        '在最美好的片段里多待一会儿。如果也有些想念，两种感受都可以留下。',
      ),
      step(
        50,
        'Pick three details to keep. Then feel where you are sitting now.',
        'Elige tres detalles para guardar. Luego siente el lugar donde estás ahora.',
        '挑三个想留住的细节。然后，感受一下你现在所在的地方。',
      ),
    ],
  },
];
