import { setTimeout } from 'node:timers/promises';
import type { ChatModel } from '@remanso/backend/companion/chat-model';

const REPLIES = {
  en: '(Scripted reply.) Thank you for telling me. That sounds like a lot to carry. What has been the heaviest part?',
  es: '(Respuesta de prueba.) Gracias por contármelo. Suena a que llevas mucho encima. ¿Qué ha sido lo más pesado?',
  zh: '（预设回复。）谢谢你愿意告诉我。听起来你承受了很多。最让你难受的是哪一部分？',
};

/** Streams one fixed reply, in the language of the system prompt. */
export const scriptedModel: ChatModel = {
  async *reply([system], signal) {
    const prompt = system?.content ?? '';
    const language = prompt.includes('中文') ? 'zh' : prompt.includes('español') ? 'es' : 'en';
    for (const piece of REPLIES[language].match(/.{1,6}/gu) ?? [])
      yield await setTimeout(25, piece, { signal });
  },
};
