export const ROLES = [
  'owner',
  'planner',
  'performer',
  'vendor',
  'venue',
  'influencer',
  'seeker',
] as const;
export type Role = (typeof ROLES)[number];

export const CATEGORIES = [
  'planning',
  'performance',
  'catering',
  'decor',
  'equipment',
  'venue',
  'promotion',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const ORGANIZERS: readonly Role[] = ['owner', 'planner'];
const PROVIDERS: readonly Role[] = ['performer', 'vendor', 'venue', 'influencer'];
export const BIDDERS: readonly Role[] = [...PROVIDERS, 'planner'];
/** Everyone who can be a party to an engagement. */
export const TRADERS: readonly Role[] = [...ORGANIZERS, ...PROVIDERS];

export const isOrganizer = (role: Role) => ORGANIZERS.includes(role);
export const isProvider = (role: Role) => PROVIDERS.includes(role);

/** The categories in which a role may offer a service. */
export function categoriesFor(role: Role): readonly Category[] {
  if (role === 'planner') return ['planning'];
  return isProvider(role) ? CATEGORIES : [];
}
