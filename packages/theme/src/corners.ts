export const corners = { badge: 8, control: 12, card: 14, hero: 18, pill: 999 } as const;
