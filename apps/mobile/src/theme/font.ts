/** Phones use the system font. */
export const fontFamily: string | undefined = undefined;
