import {focusManager} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the current time, updated periodically and on return from the background. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const removeFocusListener = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      removeFocusListener();
    };
  }, []);

  return now;
}
