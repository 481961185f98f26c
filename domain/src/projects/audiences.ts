/** Who a project fits. */
export const AUDIENCES = ['baby', 'child', 'adult'] as const;
export type Audience = (typeof AUDIENCES)[number];
export const AUDIENCE_LABELS: Record<Audience, string> = {
  baby: 'Baby',
  child: 'Child',
  adult: 'Adult',
};
