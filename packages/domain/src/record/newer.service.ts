/** Set by a device on a requirement that holds a field or a value that its version does not know. */
export const NEWER_MARK = 'needsNewerApp';

/** Whether this version would have to guess at part of a requirement to judge it. */
export function needsNewerApp(requirement: object): boolean {
  return NEWER_MARK in requirement;
}
