import type { Scheme, Swatch } from './colors';

// Neither tags nor charts take a green, an amber or a red, which would read as a status.

export const TAG_COLORS = ['blue', 'violet', 'magenta', 'cyan', 'slate'] as const;
export type TagColor = (typeof TAG_COLORS)[number];

const tagSwatches: Record<Scheme, Record<TagColor, Swatch>> = {
  light: {
    blue: { text: '#2456D6', tint: '#EEF2FE' },
    violet: { text: '#6639C9', tint: '#F2ECFE' },
    magenta: { text: '#9C2A9E', tint: '#FAEAFB' },
    cyan: { text: '#07689B', tint: '#E2F3FC' },
    slate: { text: '#34435C', tint: '#E2E8F1' },
  },
  dark: {
    blue: { text: '#8FB0FF', tint: '#18264A' },
    violet: { text: '#BDA4FF', tint: '#281F4D' },
    magenta: { text: '#EBA0F0', tint: '#381B40' },
    cyan: { text: '#6CCBF7', tint: '#0E2C40' },
    slate: { text: '#C5D0E0', tint: '#2A374B' },
  },
};

export function tagSwatch(color: string, scheme: Scheme): Swatch {
  return tagSwatches[scheme][TAG_COLORS.find((known) => known === color) ?? 'blue'];
}

/** Chart series, largest first. The last is for "Other". */
export const seriesColors: Record<Scheme, readonly string[]> = {
  light: ['#2456D6', '#8FB0FF', '#7C5CD6', '#1E9BD7', '#7C8AA0'],
  dark: ['#4C7DF5', '#B4CAFF', '#A284F5', '#3FB9F0', '#7C8AA0'],
};
