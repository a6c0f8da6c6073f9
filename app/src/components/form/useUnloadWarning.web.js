import { useEffect } from 'react';

export function useUnloadWarning(hasUnsavedWork) {
  useEffect(() => {
    if (!hasUnsavedWork) return;
    const warn = (event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [hasUnsavedWork]);
}
