import {focusManager} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';
import type {WaitlistEntryRead} from '../api/generated';
import {i18n} from '../i18n';
import {navigationRef} from '../navigation/routes';
import {formatDate, joinDetails} from '../utils/format';
import {showToast} from '../utils/toasts';
import {openWaitlistDay} from '../utils/waitlist';
import {useAcknowledgeWaitlistEntry, useWaitlist} from './waitlist';

/** A toast replaces the previous one, so several entries share a toast. */
function showOpeningToast(entries: WaitlistEntryRead[]): void {
  const [entry] = entries;
  const label = i18n.t('waitlist.view');
  if (entries.length > 1) {
    showToast({
      type: 'success',
      title: i18n.t('waitlist.severalOpened', {entryCount: entries.length}),
      action: {
        label,
        onPress: () =>
          navigationRef.navigate('Home', {screen: 'Bookings'}, {pop: true}),
      },
    });
  } else if (entry) {
    showToast({
      type: 'success',
      title: i18n.t('waitlist.opened'),
      message: joinDetails(formatDate(entry.date), entry.clinic.name),
      action: {label, onPress: () => openWaitlistDay(entry)},
    });
  }
}

/** Tells the patient of each opening once, while the app is in the foreground. */
export function useWaitlistAlerts(): void {
  const {data, dataUpdatedAt} = useWaitlist();
  const acknowledgeEntry = useAcknowledgeWaitlistEntry();
  const [shownEntryIds] = useState(() => new Set<string>());
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => {
    // Restored entries have no update time, and may have been acknowledged since they were stored.
    if (!data || dataUpdatedAt === 0 || !isInForeground) {
      return;
    }
    const entries = data.filter(
      entry => entry.notifiedAt && !entry.isAcknowledged,
    );
    showOpeningToast(entries.filter(({id}) => !shownEntryIds.has(id)));
    for (const {id} of entries) {
      shownEntryIds.add(id);
      acknowledgeEntry(id);
    }
  }, [data, dataUpdatedAt, isInForeground, shownEntryIds, acknowledgeEntry]);
}
