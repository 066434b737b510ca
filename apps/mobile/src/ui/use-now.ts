import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns the time at which the component was mounted or the app last returned to the foreground. The React Compiler
 * caches a `new Date()` in a component, and a phone keeps a screen mounted for days.
 */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) setNow(new Date());
      }),
    [],
  );
  return now;
}
