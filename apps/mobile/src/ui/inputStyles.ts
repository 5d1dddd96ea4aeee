import { corners, fontFamily, space, themed } from '@/theme';

/** The outlined box that text, search and date fields share. */
export const useInputStyles = themed(({ colors, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 48,
    paddingHorizontal: space.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
  },
  focused: { borderColor: tones.action, boxShadow: `0 0 0 1px ${tones.action}` },
  invalid: { borderColor: tones.red },
  invalidFocused: { borderColor: tones.red, boxShadow: `0 0 0 1px ${tones.red}` },
  text: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily,
    // Safari on a phone zooms the page into any smaller input.
    fontSize: 16,
    // The box shows the focus.
    outlineWidth: 0,
  },
}));
