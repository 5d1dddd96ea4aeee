/** Why one file gave nothing, in words for the pilot. The other files of the import are still read. */
export class UnreadableFile extends Error {}

export const IS_A_SCAN =
  'This is a scan or a photo, with no text to read. Pick the filled PDF or a CSV export, or log the flights by hand.';
