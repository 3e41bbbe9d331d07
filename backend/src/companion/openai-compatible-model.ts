import OpenAI from 'openai';
import * as z from 'zod';
import { list, parseEnvironment, SetupError } from '../settings/settings';
import { needsTls } from '../settings/tls';
import type { ChatModel } from './chat-model';

const modelSettings = z.object({
  COMPANION_URL: z.url({ protocol: /^https?$/ }),
  COMPANION_MODEL: z.string(),
  COMPANION_API_KEY: z.string().default('none'),
  PRIVATE_HOSTS: list,
});

/** A model server that speaks the OpenAI-compatible chat protocol, such as llama.cpp, Ollama or vLLM. */
export function connectModel(env: NodeJS.ProcessEnv): ChatModel {
  const settings = parseEnvironment(modelSettings, env);
  const { COMPANION_URL, COMPANION_MODEL, COMPANION_API_KEY } = settings;
  if (needsTls(COMPANION_URL, settings) && !COMPANION_URL.startsWith('https:')) {
    throw new SetupError('Give COMPANION_URL an https address, or list its host in PRIVATE_HOSTS.');
  }
  const client = new OpenAI({
    baseURL: COMPANION_URL,
    apiKey: COMPANION_API_KEY,
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async *reply(messages, signal) {
      const request = { model: COMPANION_MODEL, messages, max_tokens: 300, stream: true } as const;
      for await (const chunk of await client.chat.completions.create(request, { signal })) {
        const text = chunk.choices[0]?.delta.content;
        if (text) yield text;
      }
    },
  };
}
