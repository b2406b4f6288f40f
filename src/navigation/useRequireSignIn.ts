import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useUser} from '../context/AccountContext';

/** Returns a function that runs an action now or, for a guest, after the sign-in that it opens. */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useUser() !== null;
  const pendingAction = useRef<(() => void) | null>(null);

  useEffect(() => {
    if (isFocused) {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (isSignedIn) {
        action?.();
      }
    }
  }, [isFocused, isSignedIn]);

  return action => {
    if (isSignedIn) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate('Welcome');
    }
  };
}
