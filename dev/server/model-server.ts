import type { ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import type { ModelMessage } from '@remanso/backend/companion/chat-model';
import { listen } from '../listen';

export interface ModelRequest {
  messages: ModelMessage[];
  max_tokens?: number;
}

export interface Behaviour {
  /** Text is sent as `delta.content`. An object is sent as the whole chunk. */
  pieces: (string | object)[];
  intervalMs: number;
  /**
   * What follows the pieces: a finish reason; silence; a broken connection; a stream that ends with no
   * finish reason; or an error inside the stream. `refuse` answers 500 instead of streaming.
   */
  ending: 'stop' | 'length' | 'stall' | 'drop' | 'unfinished' | 'error' | 'refuse';
  onPiece?(request: ModelRequest, index: number): void;
}

const USUAL: Behaviour = {
  pieces: ['That ', 'sounds ', 'hard. ', 'What ', 'happened?'],
  intervalMs: 5,
  ending: 'stop',
};

const chunkOf = (delta: object, finish_reason: string | null = null) => ({
  object: 'chat.completion.chunk',
  choices: [{ index: 0, delta, finish_reason }],
});

async function stream(response: ServerResponse, request: ModelRequest, behaviour: Behaviour) {
  const { pieces, intervalMs, ending, onPiece } = behaviour;
  if (ending === 'refuse') return response.writeHead(500).end();
  const send = (chunk: object) => response.write(`data: ${JSON.stringify(chunk)}\n\n`);
  response.writeHead(200, { 'content-type': 'text/event-stream' });
  send(chunkOf({ role: 'assistant' }));

  for (const [index, piece] of pieces.entries()) {
    if (response.destroyed) return;
    onPiece?.(request, index);
    send(typeof piece === 'string' ? chunkOf({ content: piece }) : piece);
    await setTimeout(intervalMs);
  }

  if (ending === 'stall') return;
  if (ending === 'drop') return response.destroy();
  if (ending === 'unfinished') return response.end();
  send(ending === 'error' ? { error: { message: 'The model failed.' } } : chunkOf({}, ending));
  return response.end('data: [DONE]\n\n');
}

/** A model on loopback that speaks the OpenAI-compatible protocol at a fixed rate, and fails on request. */
export async function startModelServer(usual: Partial<Behaviour> = {}) {
  let behaviour = { ...USUAL, ...usual };
  const requests: ModelRequest[] = [];
  let openRequests = 0;

  const { url, close } = await listen((incoming, response) => {
    openRequests++;
    response.on('close', () => openRequests--);
    (json(incoming) as Promise<ModelRequest>).then(
      (request) => {
        requests.push(request);
        return stream(response, request, behaviour);
      },
      () => response.destroy(),
    );
  });

  return {
    /** The settings that point a server at it. */
    env: { COMPANION_URL: `${url}/v1`, COMPANION_MODEL: 'fixed-rate' },
    requests,
    openRequests: () => openRequests,
    /** Sets how later requests are answered. With no changes, it is back to the usual. */
    behave(changes: Partial<Behaviour> = {}) {
      behaviour = { ...USUAL, ...usual, ...changes };
    },
    close,
  };
}
