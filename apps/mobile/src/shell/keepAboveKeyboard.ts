/** On a phone each task and sheet makes room for the keyboard by itself. */
export function keepAboveKeyboard(): () => void {
  return () => undefined;
}
