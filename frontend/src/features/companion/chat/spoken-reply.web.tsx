/** A browser cannot be asked to announce text, but its screen reader says what appears in a live region. */
export function SpokenReply({ text }: { text: string }) {
  return (
    <div aria-live="polite" className="sr-only">
      {text}
    </div>
  );
}
