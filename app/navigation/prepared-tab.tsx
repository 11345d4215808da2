import { useIsFocused } from '@react-navigation/native';
import { Activity, useEffect, useState, type ReactNode } from 'react';

// Until then, the first screen has the device to itself.
const PREPARE_AFTER_MS = 1000;

/** Draws a tab in idle time, so that her first tap on it is quick. Its effects do not run until she opens it. */
export function PreparedTab({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [wasOpened, setOpened] = useState(isFocused);
  const [isDue, setDue] = useState(false);
  if (isFocused && !wasOpened) setOpened(true);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (wasOpened || isDue) && <Activity mode={wasOpened ? 'visible' : 'hidden'}>{children}</Activity>;
}
