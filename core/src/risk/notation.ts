import { fold } from './fold';

/**
 * A word, a gap of up to so many words, a choice between sequences, or the words that must not come next.
 * Nothing repeats, so every phrase has a greatest length.
 */
export type Pattern = string | number | Pattern[][] | Set<Pattern>;

const GAP = 3;
const SYMBOL = /[{<]\w+[}>]|[a-z]+(?:\/a)?|!\(|\S/g;

/** Returns a parser for the notation that phrase-book.ts describes. It adds each word it meets to `vocabulary`. */
export function createParser(parts: Record<string, string>, vocabulary: Set<string>) {
  const parsedParts = new Map<string, Pattern>();

  function parse(phrase: string): Pattern {
    const symbols = fold(phrase).match(SYMBOL) ?? [];
    // Sequences are cut from this one list, since thousands of lists that grew would each keep spare room.
    const pending: Pattern[] = [];
    let position = 0;

    function fail(problem: string): never {
      throw new Error(`${problem} in the risk phrase "${phrase}"`);
    }

    function choiceUntil(closer?: string): Pattern[][] {
      const choice = [];
      const opening = pending.length;
      for (let symbol = symbols[position++]; symbol !== closer; symbol = symbols[position++]) {
        if (symbol === '|') choice.push(pending.splice(opening));
        else pending.push(symbol && vocabulary.has(symbol) ? symbol : item(symbol));
      }
      choice.push(pending.splice(opening));
      return choice;
    }

    function item(symbol?: string): Pattern {
      if (symbol === undefined || symbol === ')' || symbol === ']') fail('Unbalanced brackets');
      if (symbol === '(') return choiceUntil(')');
      if (symbol === '[') return [[], ...choiceUntil(']')];
      if (symbol === '!(') return new Set(choiceUntil(')').flat());
      if (symbol === '~') return GAP;
      if (symbol[0] === '{') return parsedParts.get(symbol) ?? fail(`Unknown part ${symbol}`);
      if (symbol.endsWith('/a')) return [[item(symbol.slice(0, -2))], [item(`${symbol.slice(0, -3)}a`)]];
      vocabulary.add(symbol);
      return symbol;
    }

    return choiceUntil();
  }

  for (const [name, phrase] of Object.entries(parts)) parsedParts.set(fold(`{${name}}`), parse(phrase));
  return parse;
}
