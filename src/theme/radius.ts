export const radius = { badge: 4, small: 8, base: 12, sheet: 20, full: 999 } as const;
