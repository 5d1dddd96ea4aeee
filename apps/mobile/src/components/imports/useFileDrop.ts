import type { ImportFile } from '@rotorbook/client';

/** Phones have nothing to drop files from. */
export function useFileDrop(_onDrop: (files: ImportFile[]) => void) {
  return { possible: false, hovering: false };
}
