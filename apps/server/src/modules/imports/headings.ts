import { digestOf } from '../../digest';

/** Recognises a header when it comes again, without keeping any text of the file. */
export const headingsDigest = (headings: readonly string[]) =>
  digestOf(JSON.stringify(headings).toLowerCase());
