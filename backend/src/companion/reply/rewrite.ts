/**
 * Rewrites streamed text as if it had come whole. A tail that matches `unfinished` could still grow into
 * something to change, so it waits for the next piece. If the stream fails, that tail is still read,
 * since it may be a marker of risk, but it is never shown.
 */
export async function* rewrite(
  pieces: AsyncIterable<string>,
  unfinished: RegExp,
  change: (text: string) => string,
) {
  let held = '';
  try {
    for await (const piece of pieces) {
      const text = held + piece;
      const cut = unfinished.exec(text)?.index ?? text.length;
      held = text.slice(cut);
      if (cut > 0) yield change(text.slice(0, cut));
    }
  } finally {
    held = change(held);
  }
  if (held) yield held;
}
