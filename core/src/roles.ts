/** What someone is to a podcast. A listener is anyone at all for a public show, and an invited one for a private show. */
export const ROLES = ['owner', 'editor', 'viewer', 'listener'] as const;
export type Role = (typeof ROLES)[number];

/**
 * - `listen`: the show and its published episodes.
 * - `oversee`: the podcast as its creator's dashboard shows it.
 * - `analyse`: its analytics.
 * - `edit`: its episodes, drafts included.
 * - `manage`: its details, distribution, listeners and team, and deleting it.
 */
export type Ability = 'listen' | 'oversee' | 'analyse' | 'edit' | 'manage';

const ABILITIES: Record<Role, readonly Ability[]> = {
  owner: ['listen', 'oversee', 'analyse', 'edit', 'manage'],
  editor: ['listen', 'oversee', 'edit'],
  viewer: ['listen', 'oversee', 'analyse'],
  listener: ['listen'],
};

export const can = (role: Role, ability: Ability) => ABILITIES[role].includes(ability);
