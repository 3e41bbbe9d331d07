export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** The language model behind the companion. The entry point hands one in. */
export interface ChatModel {
  /** Yields the reply's text as it is written. Aborting `signal` must stop the model. */
  reply(messages: ModelMessage[], signal: AbortSignal): AsyncIterable<string>;
}

export const CHAT_MODEL = Symbol('chat model');

/** Ends a reply that ran out of room. What came before it stands, marked as cut off. */
export class ReplyTooLong extends Error {}

/** The model fell silent, broke off or said nothing. Logs keep an error's class and code, never its message. */
export class ModelFailure extends Error {
  constructor(readonly code: 'stalled' | 'unfinished' | 'empty') {
    super(code);
  }
}
