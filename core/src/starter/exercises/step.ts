export const step = (seconds: number, en: string, es: string, zh: string) => ({
  seconds,
  text: { en, es, zh },
});
