export const justAfter = (at: string) => new Date(Date.parse(at) + 1).toISOString();

/** Now, unless that would sort before the latest record, as it would when either device's clock is wrong. */
export function momentAfter(latest: string | undefined) {
  const now = new Date().toISOString();
  return latest && latest >= now ? justAfter(latest) : now;
}
