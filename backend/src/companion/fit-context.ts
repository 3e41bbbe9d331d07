import type { ModelMessage } from './chat-model';

const TEMPLATE_TOKENS = 8;

// Tokenizers differ, so this errs high: a third of a token for ASCII, and half a token a byte for the rest.
const tokensOf = (character: string) => (character < '\x80' ? 1 / 3 : Buffer.byteLength(character) / 2);

export const estimateTokens = ({ content }: ModelMessage) =>
  Array.from(content).reduce((total, character) => total + tokensOf(character), TEMPLATE_TOKENS);

function endOf(message: ModelMessage, budget: number): ModelMessage {
  const characters = Array.from(message.content);
  let spent = TEMPLATE_TOKENS;
  const lastDropped = characters.findLastIndex((character) => (spent += tokensOf(character)) > budget);
  return { ...message, content: characters.slice(lastDropped + 1).join('') };
}

/**
 * Keeps the system message and as much of the newest talk as fits in `budget` tokens, in the shape that
 * every chat template accepts: the member speaks first, and the roles alternate.
 */
export function fitContext([system, ...talk]: ModelMessage[], budget: number): ModelMessage[] {
  if (!system) return [];
  let left = budget - estimateTokens(system);
  const kept: ModelMessage[] = [];
  for (const message of talk.toReversed()) {
    const [next] = kept;
    const cost = estimateTokens(message);
    if (cost > left) {
      if (!next) kept.push(endOf(message, left));
      break;
    }
    left -= cost;
    if (next?.role === message.role) next.content = `${message.content}\n\n${next.content}`;
    else kept.unshift({ ...message });
  }
  return [system, ...kept.slice(kept[0]?.role === 'assistant' ? 1 : 0)];
}
