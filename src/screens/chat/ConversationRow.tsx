import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Divider} from '../../components/Card';
import {CountBadge} from '../../components/CountBadge';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {CARD_GAP, radius, type Theme} from '../../theme/tokens';
import {useStyles} from '../../theme/useTheme';
import {addDays, getWallClock, type LocalDate} from '../../utils/dates';
import {
  findRelativeDayName,
  formatDatePart,
  joinDetails,
} from '../../utils/format';
import {formatPreview, isOwnMessage, type Conversation} from './conversations';

/** A month and a day without the year are unambiguous for this long. */
const RECENT_DAY_COUNT = 300;

type Props = {
  conversation: Conversation;
  today: LocalDate;
  isFirst: boolean;
  isLast: boolean;
};

function formatSentAt(sentAt: string, today: LocalDate): string {
  const {date, time} = getWallClock(sentAt);
  if (date === today) {
    return time;
  }
  const isRecent = date > addDays(today, -RECENT_DAY_COUNT);
  return (
    findRelativeDayName(date, today) ??
    formatDatePart(date, isRecent ? 'monthDay' : 'monthWithYear')
  );
}

export function ConversationRow({conversation, today, isFirst, isLast}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const {clinic, lastMessage, unreadCount, hasFailedMessage} = conversation;
  const text = formatPreview(lastMessage);
  const preview = isOwnMessage(lastMessage)
    ? t('chat.list.ownPreview', {text})
    : text;
  const time = formatSentAt(lastMessage.sentAt, today);

  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Touchable
        aria-label={joinDetails(
          clinic.name,
          unreadCount > 0 && t('common.unreadCount', {count: unreadCount}),
          hasFailedMessage && t('chat.statuses.failed'),
          time,
          preview,
        )}
        onPress={() =>
          navigation.navigate('ChatThread', {clinicId: clinic.id})
        }>
        <Row gap={12} style={styles.row}>
          <Avatar subject={clinic} size={52} />
          <Column fill gap={2}>
            <Row justify="space-between">
              <AppText bold numberOfLines={1}>
                {clinic.name}
              </AppText>
              <AppText variant="caption" color="textMuted" style={styles.time}>
                {time}
              </AppText>
            </Row>
            <Row>
              <AppText
                variant="secondary"
                color={unreadCount > 0 ? 'text' : 'textMuted'}
                numberOfLines={1}
                style={styles.preview}>
                {preview}
              </AppText>
              {hasFailedMessage && (
                <Icon icon={CircleAlert} size={18} color="error" />
              )}
              <CountBadge count={unreadCount} />
            </Row>
          </Column>
        </Row>
      </Touchable>
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    // The margin closes the list's gap, so that the rows form one card.
    segment: {
      marginTop: -CARD_GAP,
      paddingHorizontal: 16,
      backgroundColor: colors.card,
    },
    first: {
      marginTop: 0,
      paddingTop: 4,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      paddingBottom: 4,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    row: {paddingVertical: 12},
    time: {flexShrink: 0},
    preview: {flex: 1},
  });
