import { setTimeout } from 'node:timers/promises';
import type { ChatModel } from '@remanso/backend/companion/chat-model';

const REPLIES = {
  en: '(Scripted reply.) Thank you for telling me. That sounds like a lot to carry. What has been the heaviest part?',
  es: '(Respuesta de prueba.) Gracias por contármelo. Suena a que llevas mucho encima. ¿Qué ha sido lo más pesado?',
  zh: '（预设回复。）谢谢你愿意告诉我。听起来你承受了很多。最让你难受的是哪一部分？',
};

/**
 * Streams one fixed reply, in the language of the system prompt. A message can steer it: `/say TEXT` makes it
 * write that text, markers included; `/long` makes it go on and on; `/fail` makes it fail.
 */
export const scriptedModel: ChatModel = {
  async *reply(messages, signal) {
    const prompt = messages[0]?.content ?? '';
    const said = messages.at(-1)?.content ?? '';
    if (said.includes('/fail')) throw new Error('The scripted model was asked to fail.');

    const language = prompt.includes('中文') ? 'zh' : prompt.includes('español') ? 'es' : 'en';
    const reply = said.split('/say ')[1] ?? REPLIES[language];
    const [text, pauseMs] = said.includes('/long') ? [`${reply} `.repeat(30), 100] : [reply, 25];
    for (const piece of text.match(/.{1,6}/gsu) ?? []) yield await setTimeout(pauseMs, piece, { signal });
  },
};
