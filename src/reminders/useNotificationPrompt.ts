import {useEffect} from 'react';
import {useNotificationPermission} from './useNotificationPermission';

/** Asks for the notification permission on mount, unless this installation has asked before. */
export function useNotificationPrompt(): void {
  const {permission, requestPermission} = useNotificationPermission();

  useEffect(() => {
    if (permission === 'undetermined') {
      requestPermission();
    }
  }, [permission, requestPermission]);
}
