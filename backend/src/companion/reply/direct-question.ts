const NAMES_SUICIDE =
  /suicid|end(ing)? your life|kill(ing)? yourself|quitarte la vida|自杀|轻生|结束.{0,4}生命/i;

export const asksAboutSuicide = (reply: string) =>
  reply.split(/(?<=[.!?。！？])/).some((sentence) => /[?？]$/.test(sentence) && NAMES_SUICIDE.test(sentence));
