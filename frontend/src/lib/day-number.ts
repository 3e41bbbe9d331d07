const DAY_MS = 86_400_000;

/** A calendar day's count since 1970. A bare date parses as UTC, so the device's zone plays no part. */
export const dayNumber = (localDate: string) => Date.parse(localDate) / DAY_MS;
