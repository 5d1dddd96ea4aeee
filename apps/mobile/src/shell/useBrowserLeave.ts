/** On a phone every way out of a screen passes through the navigator. */
export const useBrowserLeave: (guarded: boolean, onBack: () => void) => void = () => undefined;
