import { useState } from 'react';

import { useReopenSheet } from '@/shell/forms/useReopenSheet';

/** A sheet's form, which opens again if it was left half-typed. `props` is null while it is closed. */
export function useFormSheet(name: string) {
  const [isOpen, setIsOpen] = useState(false);
  const open = () => setIsOpen(true);
  useReopenSheet(name, open);
  return { open, props: isOpen ? { name, onClose: () => setIsOpen(false) } : null };
}
