import { Inject, Injectable } from '@nestjs/common';
import type { UserMessageFrame } from '@remanso/core/contracts';
import { DataSource } from 'typeorm';
import { HotlineEntity } from '../content/entities/hotline.entity';
import { CHAT_MODEL, type ChatModel, type ModelMessage } from './chat-model';
import { RISK_MEMORY, systemPrompt, WORDINGS } from './prompts/system-prompt';
import { asksAboutSuicide } from './reply/direct-question';
import { safeReply } from './reply/safe-reply';
import type { Turn } from './turn';

const talkOf = ({ history, text }: UserMessageFrame): ModelMessage[] => [
  ...history,
  { role: 'user', content: text },
];

const hasAsked = ({ reply, message }: Turn) =>
  asksAboutSuicide(reply) ||
  message.history
    .slice(-RISK_MEMORY)
    .some(({ role, content }) => role === 'assistant' && asksAboutSuicide(content));

/** Asks the model, with the server's prompt and the lines that admins keep for the member's country. */
@Injectable()
export class Replies {
  constructor(
    private readonly database: DataSource,
    @Inject(CHAT_MODEL) private readonly model: ChatModel,
  ) {}

  async write(turn: Turn, country: string) {
    const { message, isAtRisk, signal } = turn;
    const lines = await this.database.manager.findBy(HotlineEntity, { country, removed: false });
    const wording = WORDINGS[message.language];
    const talk = talkOf(message);
    const prompt = systemPrompt(message, { country, lines, isAtRisk });
    const numbers = {
      phones: lines.flatMap(({ phone, dial }) => [phone, dial]),
      said: talk.flatMap(({ role, content }) => (role === 'user' ? content : [])).join('\n'),
      replacement: wording.inPlaceOfNumber,
    };

    signal.throwIfAborted();
    const written = this.model.reply([{ role: 'system', content: prompt }, ...talk], signal);
    for await (const text of safeReply(written, numbers, (mark) => turn.mark(mark))) turn.say(text);
    // Models shy away from this question, so it is not left to them.
    if (turn.isAtRisk && !hasAsked(turn)) turn.say(` ${wording.directQuestions}`);
  }
}
