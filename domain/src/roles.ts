export const ROLES = ['manager', 'supplier', 'driver', 'customer'] as const;
export type Role = (typeof ROLES)[number];

export const LOCALES = ['en', 'vi'] as const;
export type Locale = (typeof LOCALES)[number];
