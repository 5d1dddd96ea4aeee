import type { ImportFile } from '@rotorbook/client';
import { useEffect, useEffectEvent, useState } from 'react';

/** Takes files dropped anywhere in the window, where a miss would make the browser open them. */
export function useFileDrop(onDrop: (files: ImportFile[]) => void) {
  const [hovering, setHovering] = useState(false);

  const follow = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    setHovering(event.type === 'dragover' || event.relatedTarget !== null);
    if (event.type === 'drop') onDrop([...event.dataTransfer.files]);
  });

  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, (event) => follow(event), { signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  return { possible: true, hovering };
}
