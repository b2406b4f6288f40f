import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {WaitlistEntryRead} from '../../api/generated';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useLeaveWaitlist} from '../../hooks/waitlist';
import {formatDate} from '../../utils/format';

export function LeaveWaitlistButton({entry}: {entry: WaitlistEntryRead}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const leaveWaitlist = useLeaveWaitlist(entry.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = formatDate(entry.date);

  async function confirmLeaving() {
    await leaveWaitlist.submit();
    setIsSheetOpen(false);
  }

  return (
    <>
      <IconButton
        icon={X}
        size={20}
        color="textMuted"
        label={t('waitlist.leave.label', {date})}
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('waitlist.leave.title')}
        message={t('waitlist.leave.message', {date})}
        confirmLabel={t('waitlist.leave.confirm')}
        dismissLabel={t('waitlist.leave.keep')}
        isPending={leaveWaitlist.isPending}
        onConfirm={confirmLeaving}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({button: {marginHorizontal: -12}});
