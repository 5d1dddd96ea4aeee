let openForms = 0;
const waiting: (() => void)[] = [];

/** Notes that a form holds typing that is not saved. Returns the way to say that it has closed. */
export function holdUnsavedForm(): () => void {
  openForms += 1;
  return () => {
    openForms -= 1;
    if (openForms === 0) waiting.splice(0).forEach((work) => work());
  };
}

/** For work that may take the screens away: runs it now, or once nothing typed would be lost. */
export function afterUnsavedForms(work: () => void): void {
  if (openForms === 0) work();
  else waiting.push(work);
}
