import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';
import {getWallClock} from '../../utils/dates';
import {isOwnMessage, isUnsent, type ChatMessage} from './conversations';
import {FailureActions} from './FailureActions';
import {SentPhoto, UnsentPhoto} from './MessagePhoto';
import {TextBubble} from './TextBubble';

type Props = {
  message: ChatMessage;
  clinicName: string;
  isRead: boolean;
  /** Set on the first message of a day. */
  dayLabel: string | undefined;
};

export const MessageRow = memo(function MessageRowView({
  message,
  clinicName,
  isRead,
  dayLabel,
}: Props) {
  const {t} = useTranslation();
  const isOwn = isOwnMessage(message);
  const senderName = isOwn ? t('chat.you') : clinicName;
  const alignment = isOwn ? 'flex-end' : 'flex-start';
  const sentStatus = isRead ? 'read' : 'sent';
  const status = isUnsent(message) ? message.status : sentStatus;

  return (
    <Column style={styles.container}>
      {dayLabel && (
        <Row accessible role="heading" justify="center" style={styles.day}>
          <Pill tone="neutral" label={dayLabel} />
        </Row>
      )}
      <Row gap={6} align="flex-end" style={isOwn && styles.ownRow}>
        <Column gap={4} align={alignment} style={styles.content}>
          {isUnsent(message) ? (
            <UnsentPhoto message={message} />
          ) : (
            <SentPhoto media={message.media} senderName={senderName} />
          )}
          {message.text ? (
            <TextBubble
              text={message.text}
              senderName={senderName}
              isOwn={isOwn}
            />
          ) : null}
        </Column>
        {status !== 'failed' && (
          <Column accessible align={alignment}>
            {isOwn && (
              <AppText variant="caption" color="textMuted">
                {t(`chat.statuses.${status}`)}
              </AppText>
            )}
            <AppText variant="caption" color="textMuted">
              {getWallClock(message.sentAt).time}
            </AppText>
          </Column>
        )}
      </Row>
      {isUnsent(message) && status === 'failed' && (
        <FailureActions message={message} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  container: {paddingVertical: 5},
  day: {paddingTop: 6, paddingBottom: 12},
  ownRow: {flexDirection: 'row-reverse'},
  content: {flexShrink: 1, maxWidth: '78%'},
});
