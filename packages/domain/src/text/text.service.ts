/** Orders by code unit, so that every device and the server agree whatever their locale. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** A model or tail without its hyphens, dashes and spaces, in upper case. */
export function compactCode(code: string): string {
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}
