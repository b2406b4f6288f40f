import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {MessageRead} from '../../api/generated';
import {formatPreview} from './conversations';

/** Reads a reply that arrives while the thread is open to a screen reader. */
export function useReplyAnnouncement(
  newestMessage: MessageRead | undefined,
  clinicName: string,
): void {
  const previousId = useRef(newestMessage?.id);
  useEffect(() => {
    const hasArrived =
      previousId.current !== undefined &&
      previousId.current !== newestMessage?.id;
    previousId.current = newestMessage?.id;
    if (hasArrived && newestMessage?.senderRole === 'clinic') {
      AccessibilityInfo.announceForAccessibility(
        `${clinicName}: ${formatPreview(newestMessage)}`,
      );
    }
  }, [newestMessage, clinicName]);
}
