/** Phones have no Escape key: Android's Back reaches the navigator by itself. */
export const useEscapeKey: (onEscape: () => void) => void = () => undefined;
