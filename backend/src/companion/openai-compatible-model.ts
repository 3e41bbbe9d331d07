import OpenAI from 'openai';
import * as z from 'zod';
import { list, parseEnvironment, SetupError } from '../settings/settings';
import { needsTls } from '../settings/tls';
import { ModelFailure, ReplyTooLong, type ChatModel } from './chat-model';
import { fitContext } from './fit-context';

const PROMPT_TOKENS = 2500;

const modelSettings = z
  .object({
    COMPANION_URL: z.url({ protocol: /^https?$/ }),
    COMPANION_MODEL: z.string(),
    COMPANION_API_KEY: z.string().default('none'),
    COMPANION_CONTEXT_TOKENS: z.coerce.number().int().default(4096),
    COMPANION_REPLY_TOKENS: z.coerce.number().int().min(50).default(300),
    COMPANION_SILENCE_SECONDS: z.coerce.number().positive().max(600).default(45),
    PRIVATE_HOSTS: list,
  })
  .refine((given) => given.COMPANION_CONTEXT_TOKENS >= given.COMPANION_REPLY_TOKENS + PROMPT_TOKENS, {
    path: ['COMPANION_CONTEXT_TOKENS'],
    error: `must exceed COMPANION_REPLY_TOKENS by ${PROMPT_TOKENS}`,
  });

/** A model server that speaks the OpenAI-compatible chat protocol, such as llama.cpp, Ollama or vLLM. */
export function connectModel(env: NodeJS.ProcessEnv): ChatModel {
  const settings = parseEnvironment(modelSettings, env);
  if (needsTls(settings.COMPANION_URL, settings) && !settings.COMPANION_URL.startsWith('https:')) {
    throw new SetupError('Give COMPANION_URL an https address, or list its host in PRIVATE_HOSTS.');
  }
  const client = new OpenAI({
    baseURL: settings.COMPANION_URL,
    apiKey: settings.COMPANION_API_KEY,
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async *reply(messages, signal) {
      const silence = new AbortController();
      const patience = setTimeout(
        () => silence.abort(new ModelFailure('stalled')),
        settings.COMPANION_SILENCE_SECONDS * 1000,
      );
      try {
        const stream = await client.chat.completions.create(
          {
            model: settings.COMPANION_MODEL,
            messages: fitContext(
              messages,
              settings.COMPANION_CONTEXT_TOKENS - settings.COMPANION_REPLY_TOKENS,
            ),
            max_tokens: settings.COMPANION_REPLY_TOKENS,
            temperature: 0.4,
            stream: true,
          },
          { signal: AbortSignal.any([signal, silence.signal]) },
        );
        let finish: string | undefined;
        for await (const { choices } of stream) {
          patience.refresh();
          const choice = choices?.[0];
          if (choice?.delta?.content) yield choice.delta.content;
          finish = choice?.finish_reason ?? finish;
        }
        if (finish === 'length') throw new ReplyTooLong();
        // The client ends an aborted stream without an error, so only this tells a whole reply from a part.
        if (!finish) throw silence.signal.reason ?? new ModelFailure('unfinished');
      } finally {
        clearTimeout(patience);
      }
    },
  };
}
