export const ROLES = ['manager', 'supplier', 'driver', 'customer'] as const;
export type Role = (typeof ROLES)[number];
