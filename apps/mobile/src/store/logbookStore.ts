import { create } from 'zustand';

import { CLOSED_LOGBOOK, type LogbookView } from '@/sync/logbookView';

export type { LogbookView };

/** The signed-in pilot's logbook. Change it through `logbookActions`. */
export const useLogbook = create<LogbookView>(() => CLOSED_LOGBOOK);
