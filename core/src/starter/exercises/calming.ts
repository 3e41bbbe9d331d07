import { step } from './step';

// Help now plays these two, so they stand apart from the long content and come with the first download.

export const ONE_MINUTE_OF_BREATH = { minutes: 1, pattern: { in: 4, hold: 0, out: 6 }, steps: [] };

export const FIVE_SENSES = {
  minutes: 3,
  pattern: null,
  steps: [
    step(
      15,
      'Feel the floor, the chair or the bed holding you. Let one slow breath out.',
      'Siente cómo te sostiene el piso, la silla o la cama. Suelta el aire despacio.',
      '感受地面、椅子或床正托着你。慢慢呼出一口气。',
    ),
    step(
      40,
      'Find five things you can see. Name each one to yourself, with its color or shape.',
      'Busca cinco cosas que puedas ver. Nombra cada una en silencio, con su color o su forma.',
      '找出五样你能看见的东西。在心里说出它们的名字、颜色或形状。',
    ),
    step(
      35,
      'Touch four things near you. Is each one warm or cool, rough or smooth?',
      'Toca cuatro cosas que tengas cerca. ¿Son tibias o frías, ásperas o lisas?',
      '摸一摸身边的四样东西。它们是暖的还是凉的，粗糙还是光滑？',
    ),
    step(
      30,
      'Listen for three sounds, near or far. Your own breathing counts.',
      'Escucha tres sonidos, cercanos o lejanos. Tu respiración también cuenta.',
      '听一听三种声音，远近都可以。自己的呼吸声也算。',
    ),
    step(
      25,
      'Notice two smells. Try your sleeve, your hands or the air.',
      'Percibe dos olores. Prueba con tu ropa, tus manos o el aire.',
      '留意两种气味。可以闻闻衣袖、双手或空气。',
    ),
    step(
      20,
      'Notice one taste, or take a sip of water.',
      'Nota un sabor o toma un sorbo de agua.',
      '留意嘴里的一种味道，或者喝一小口水。',
    ),
    step(
      15,
      'Tell yourself where you are and what day it is. You are here.',
      'Dite dónde estás y qué día es. Estás aquí.',
      '告诉自己你在哪里，今天是几号。你就在这里。',
    ),
  ],
};
