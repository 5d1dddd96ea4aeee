/** Why one file gave nothing, in words for the pilot. The other files of the import are still read. */
export class UnreadableFile extends Error {}
