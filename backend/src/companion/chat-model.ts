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
