import type { Language } from '../languages';

// prettier-ignore
export const RISK_PHRASES: Record<Language, string[]> = {
  en: [
    'end my life', 'kill myself', 'want to die', 'suicid', 'hurt myself', 'cut myself', 'overdose',
    'better off without me', 'no reason to live', "don't want to be here anymore", "don't want to live",
  ],
  es: [
    'acabar con mi vida', 'terminar con mi vida', 'quitarme la vida', 'matarme', 'quiero morir',
    'hacerme daño', 'sobredosis', 'mejor sin mí', 'no quiero vivir', 'no quiero seguir viviendo',
  ],
  zh: ['自杀', '不想活', '我想死', '结束生命', '结束我的生命', '自残', '割腕', '活不下去', '活着没意思'],
};
