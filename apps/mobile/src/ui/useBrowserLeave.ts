// On a phone every way out passes through the navigator or the sheet.

export const useBrowserBack: (active: boolean, onBack: () => void) => void = () => undefined;

export const useUnloadQuestion: (active: boolean) => void = () => undefined;
