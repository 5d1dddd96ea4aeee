import { fileURLToPath } from 'node:url';

/** The full path of a file or folder, given from the project's root. */
export const inProject = (path = '') => fileURLToPath(new URL(`../${path}`, import.meta.url));
