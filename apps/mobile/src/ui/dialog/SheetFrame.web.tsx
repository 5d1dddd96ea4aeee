import { FormScroll } from '../FormScroll';
import { useUnloadQuestion } from '../useBrowserLeave';
import { DialogPanel } from './DialogPanel';
import type { SheetFrameProps } from './SheetFrame';

export function SheetFrame({
  asksFirst,
  header,
  footer,
  contentStyle,
  children,
  ...panel
}: SheetFrameProps) {
  useUnloadQuestion(asksFirst);
  return (
    <DialogPanel {...panel}>
      {header}
      <FormScroll contentContainerStyle={contentStyle}>{children}</FormScroll>
      {footer}
    </DialogPanel>
  );
}
