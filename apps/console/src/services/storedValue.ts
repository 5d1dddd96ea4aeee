export type StoredValue = ReturnType<typeof storedValue>;

/** A string in local storage that React can watch, in this tab and from others. */
function storedValue(name: string) {
  const key = `rotorbook.console.v1.${name}`;
  return {
    get: () => localStorage.getItem(key),
    set(value: string | null) {
      if (value === null) localStorage.removeItem(key);
      else localStorage.setItem(key, value);
      // The browser tells only the other tabs.
      dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe(listener: () => void) {
      const hear = (event: StorageEvent) => (event.key ?? key) === key && listener();
      addEventListener('storage', hear);
      return () => removeEventListener('storage', hear);
    },
  };
}

export const sessionToken = storedValue('session');
export const themeChoice = storedValue('theme');
export const lastUnitId = storedValue('unit');
