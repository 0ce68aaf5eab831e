import { useEffect } from 'react';

/** Has the browser ask before it closes or reloads a page that holds unsaved text. */
export function useUnloadWarning(isDirty: boolean) {
  useEffect(() => {
    if (isDirty) {
      const ask = (event: Event) => event.preventDefault();
      window.addEventListener('beforeunload', ask);
      return () => window.removeEventListener('beforeunload', ask);
    }
  }, [isDirty]);
}
