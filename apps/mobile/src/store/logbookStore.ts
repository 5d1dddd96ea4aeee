import { CLOSED_LOGBOOK, type LogbookView } from '@rotorbook/sync';
import { create } from 'zustand';

export type { LogbookView };

/** The signed-in pilot's logbook. Change it through `logbookActions`. */
export const useLogbook = create<LogbookView>(() => CLOSED_LOGBOOK);
