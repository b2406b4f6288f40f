import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  type ListRenderItemInfo,
} from 'react-native';
import {AppText} from '../../components/AppText';
import {Column} from '../../components/Layout';
import {TextButton} from '../../components/TextButton';
import type {OlderPage} from '../../hooks/messages';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useNow} from '../../hooks/useNow';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {useTheme} from '../../theme/useTheme';
import {getWallClock} from '../../utils/dates';
import {formatRelativeDate} from '../../utils/format';
import {isUnsent, type ChatMessage} from './conversations';
import {MessageRow} from './MessageRow';
import {NewestMessageButton} from './NewestMessageButton';

/** Within this distance of the newest message, the list follows new messages. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: FOLLOW_DISTANCE,
};

type Props = {
  clinicName: string;
  /** Newest first. */
  messages: ChatMessage[];
  clinicReadSequence: number;
  unreadCount: number;
  olderPage: OlderPage | undefined;
  isScrolledBack: boolean;
  onScrolledBackChange(isScrolledBack: boolean): void;
};

function ThreadStart({olderPage}: Pick<Props, 'olderPage'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  if (!olderPage || !isOnline) {
    return (
      <AppText centered variant="caption" color="textMuted">
        {t(olderPage ? 'chat.olderOffline' : 'chat.emergencyNotice')}
      </AppText>
    );
  }
  if (olderPage.isLoading) {
    return (
      <ActivityIndicator
        color={colors.primary}
        aria-label={t('common.loading')}
      />
    );
  }
  return (
    <TextButton
      label={t(olderPage.hasFailed ? 'common.tryAgain' : 'chat.showOlder')}
      onPress={olderPage.loadPage}
    />
  );
}

export function MessageList({
  clinicName,
  messages,
  clinicReadSequence,
  unreadCount,
  olderPage,
  isScrolledBack,
  onScrolledBackChange,
}: Props) {
  const {t} = useTranslation();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const today = getWallClock(useNow()).date;
  const newestUnsentId = messages.find(isUnsent)?.clientMessageId;

  function scrollToNewest() {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  useEffect(() => {
    if (newestUnsentId) {
      scrollToNewest();
    }
  }, [newestUnsentId]);

  function loadOlderPage() {
    if (olderPage && !olderPage.isLoading && !olderPage.hasFailed) {
      olderPage.loadPage();
    }
  }

  function renderMessage({item, index}: ListRenderItemInfo<ChatMessage>) {
    const {date} = getWallClock(item.sentAt);
    const olderMessage = messages[index + 1];
    const startsDay =
      !olderMessage || getWallClock(olderMessage.sentAt).date < date;
    return (
      <MessageRow
        message={item}
        clinicName={clinicName}
        isRead={!isUnsent(item) && item.sequence <= clinicReadSequence}
        dayLabel={startsDay ? formatRelativeDate(date, today) : undefined}
      />
    );
  }

  return (
    <Column fill>
      <FlatList
        ref={listRef}
        inverted
        aria-label={t('chat.messages')}
        data={messages}
        keyExtractor={getMessageKey}
        renderItem={renderMessage}
        initialNumToRender={15}
        ListFooterComponent={<ThreadStart olderPage={olderPage} />}
        ListFooterComponentStyle={styles.start}
        onEndReached={loadOlderPage}
        onEndReachedThreshold={0.5}
        onScroll={({nativeEvent}) =>
          onScrolledBackChange(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <NewestMessageButton
          unreadCount={unreadCount}
          onPress={scrollToNewest}
        />
      )}
    </Column>
  );
}

/** The key of the patient's message stays the same when the server acknowledges it. */
function getMessageKey(message: ChatMessage): string {
  return isUnsent(message) || message.senderRole === 'patient'
    ? message.clientMessageId
    : message.id;
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8},
  start: {padding: 8},
});
