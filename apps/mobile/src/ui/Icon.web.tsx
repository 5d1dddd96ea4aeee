import './icon.css';

import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/theme';

import type { IconProps } from './Icon';

document.fonts.add(
  new FontFace('Ionicons', `url("${Ionicons.font.ionicons}")`, { display: 'block' }),
);

/** One element. The library's own component draws three, and again once its font has loaded. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps) {
  const { tones } = useTheme();
  return (
    <span aria-hidden className="icon" style={{ fontSize: size, color: color ?? tones[tone] }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
