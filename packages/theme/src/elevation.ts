/** CSS box shadows, which React Native's `boxShadow` takes as they are. */
export const elevation = {
  card: '0 6px 16px rgba(15, 23, 42, 0.05)',
  hero: '0 8px 18px rgba(13, 27, 42, 0.14)',
  sheet: '0 12px 40px rgba(0, 0, 0, 0.22)',
} as const;
