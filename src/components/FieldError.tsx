import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useContext, useEffect, useRef} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {IconLabel} from './IconLabel';
import {ErrorViewsContext} from './ScrollContent';

export function FieldError({message}: {message?: string}) {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (message && view) {
      AccessibilityInfo.announceForAccessibility(message);
      errorViews?.add(view);
      return () => {
        errorViews?.delete(view);
      };
    }
  }, [message, errorViews]);

  if (!message) {
    return null;
  }
  return (
    <View ref={viewRef} accessible role="alert">
      <IconLabel icon={CircleAlert} color="error">
        {message}
      </IconLabel>
    </View>
  );
}
