export type Scheme = 'light' | 'dark';

const light = {
  page: '#F4F6F8',
  card: '#FFFFFF',
  well: '#F1F3F6',
  hairline: '#E5EAF0',
  text: '#0D1B2A',
  textSecondary: '#55637A',
  outline: '#7C8AA0',
  hero: '#0D1B2A',
  onHero: '#FFFFFF',
  onHeroSecondary: '#AEB9C9',
  onHeroWell: 'rgba(255, 255, 255, 0.16)',
  actionFill: '#2456D6',
  onAction: '#FFFFFF',
  actionText: '#2456D6',
  actionTint: '#EEF2FE',
  scrim: 'rgba(13, 27, 42, 0.48)',
  /** Laid over whatever a pointer rests on. */
  hover: 'rgba(13, 43, 107, 0.03)',
  dangerFill: '#C0262D',
  /** A dark surface that floats, such as a toast. */
  raised: '#1B2B42',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#080E16',
  card: '#121B28',
  well: '#1A2534',
  hairline: '#243144',
  text: '#E6ECF4',
  textSecondary: '#9AA8BC',
  hero: '#14233A',
  actionText: '#8FB0FF',
  actionTint: '#18264A',
  scrim: 'rgba(0, 0, 0, 0.64)',
  hover: 'rgba(143, 176, 255, 0.04)',
  raised: '#26364F',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** A text colour and the tint that it is read on. */
export type Swatch = { text: string; tint: string };

export type StatusColor = 'green' | 'amber' | 'red' | 'grey';

/** Green, amber and red mean status and nothing else. On the hero, take the dark scheme's. */
export const statusSwatches: Record<Scheme, Record<StatusColor, Swatch>> = {
  light: {
    green: { text: '#0B7A4B', tint: '#E3F6EC' },
    amber: { text: '#8A5A00', tint: '#FFF3D6' },
    red: { text: '#C0262D', tint: '#FDE8E8' },
    grey: { text: light.textSecondary, tint: light.well },
  },
  dark: {
    green: { text: '#4FD69C', tint: '#0F2E22' },
    amber: { text: '#FFC24D', tint: '#33270C' },
    red: { text: '#FF8A8E', tint: '#3A1619' },
    grey: { text: dark.textSecondary, tint: dark.well },
  },
};

/** For bars and dots, which carry no text and so can be brighter than a swatch. */
export const statusFills: Record<Scheme, Record<StatusColor, string>> = {
  light: { green: '#12995F', amber: '#D18700', red: '#D93840', grey: light.outline },
  dark: { green: '#1FC47F', amber: '#FFB020', red: '#FF6B70', grey: dark.outline },
};
