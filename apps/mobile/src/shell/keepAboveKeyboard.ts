/** On a phone each screen and sheet makes room for the keyboard by itself. */
export function keepAboveKeyboard(): () => void {
  return () => undefined;
}
