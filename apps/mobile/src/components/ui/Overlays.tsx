import { useIsTopLayer } from '@/hooks/useIsTopLayer';

import { QuestionDialog } from './QuestionDialog';
import { Toast } from './Toast';

/**
 * The app and each open sheet hold one, and the topmost draws. A toast would otherwise lie under
 * a sheet, and iOS presents a second modal only from inside the first.
 */
export function Overlays() {
  if (!useIsTopLayer('overlays')) return null;
  return (
    <>
      <Toast />
      <QuestionDialog />
    </>
  );
}
