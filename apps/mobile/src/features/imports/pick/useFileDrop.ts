import type { useFileDrop as useWebFileDrop } from './useFileDrop.web';

/** Phones have nothing to drop files from. */
export const useFileDrop: typeof useWebFileDrop = () => ({ possible: false, hovering: false });
