/** A phone has the app's code installed, keeps its storage, and gets updates from its store. */
export const prepareOfflineStart: (onNewVersion: () => void) => void = () => undefined;
