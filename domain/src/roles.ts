export const ROLES = ['manager', 'supplier', 'driver', 'customer'] as const;
export type Role = (typeof ROLES)[number];

/** English dates put the day first, as most of its readers do. */
export const INTL_LOCALES = {en: 'en-GB', vi: 'vi-VN'} as const;
