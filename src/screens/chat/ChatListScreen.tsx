import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ChatIllustration from '../../assets/illustrations/chat.svg';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../components/QueryList';
import {SignInPrompt} from '../../components/SignInPrompt';
import {TabPage} from '../../components/TabPage';
import {useUser} from '../../context/AccountContext';
import {useOutboxMessages} from '../../hooks/outbox';
import {useThreads} from '../../hooks/threads';
import {useNow} from '../../hooks/useNow';
import {getWallClock} from '../../utils/dates';
import {ConversationListSkeleton} from './ChatSkeletons';
import {ConversationRow} from './ConversationRow';
import {listConversations} from './conversations';

function ConversationList() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = getWallClock(useNow()).date;
  const outboxMessages = useOutboxMessages();
  const query = useThreads(threads =>
    listConversations(threads, outboxMessages),
  );

  return (
    <QueryList
      query={query}
      renderItem={(conversation, index) => (
        <ConversationRow
          conversation={conversation}
          today={today}
          isFirst={index === 0}
          isLast={index + 1 === query.data?.length}
        />
      )}
      skeleton={<ConversationListSkeleton />}
      empty={
        <EmptyState
          illustration={ChatIllustration}
          title={t('chat.list.emptyTitle')}
          message={t('chat.list.emptyMessage')}
          action={{
            label: t('common.findClinic'),
            onPress: () => navigation.navigate('Home', {screen: 'Search'}),
          }}
        />
      }
    />
  );
}

export function ChatListScreen() {
  const {t} = useTranslation();
  const user = useUser();
  return (
    <TabPage title={t('common.tabs.Chat')}>
      {user ? (
        <ConversationList />
      ) : (
        <SignInPrompt
          illustration={ChatIllustration}
          title={t('chat.list.guestTitle')}
          message={t('chat.list.guestMessage')}
        />
      )}
    </TabPage>
  );
}
