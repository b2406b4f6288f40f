import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconLabel} from '../../components/IconLabel';
import {Column, Row} from '../../components/Layout';
import {TextButton} from '../../components/TextButton';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {OutboxMessage} from '../../realtime/Outbox';
import {useChatServices} from '../../realtime/useChatServices';
import {hideToast} from '../../utils/toasts';

export function FailureActions({message}: {message: OutboxMessage}) {
  const {t} = useTranslation();
  const {outbox} = useChatServices();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  function retryMessage() {
    hideToast();
    outbox.retryMessage(message);
  }

  function requestDeletion() {
    hideToast();
    setIsConfirming(true);
  }

  return (
    <Column align="flex-end">
      <Row wrap gap={12} justify="flex-end">
        <IconLabel bold icon={CircleAlert} color="error">
          {t('chat.statuses.failed')}
        </IconLabel>
        {!message.failure?.isPermanent && (
          <TextButton
            label={t('chat.retry')}
            aria-label={t('chat.retryMessage')}
            disabled={!isOnline}
            onPress={retryMessage}
          />
        )}
        <TextButton
          label={t('chat.delete')}
          color="text"
          onPress={requestDeletion}
        />
      </Row>
      {message.failure?.reason && (
        <AppText variant="caption" color="error">
          {message.failure.reason}
        </AppText>
      )}
      <ConfirmSheet
        visible={isConfirming}
        title={t('chat.deletion.title')}
        message={t('chat.deletion.message')}
        confirmLabel={t('chat.deletion.confirm')}
        dismissLabel={t('chat.deletion.keep')}
        onConfirm={() => outbox.deleteMessage(message)}
        onClose={() => setIsConfirming(false)}
      />
    </Column>
  );
}
