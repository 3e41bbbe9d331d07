/** In rising order of authority: each role can do all that the ones before it can. */
export const ROLES = ['member', 'moderator', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const hasRole = (held: Role, needed: Role) => ROLES.indexOf(held) >= ROLES.indexOf(needed);
