import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {ThreadRead} from '../../api/generated';
import {Column} from '../../components/Layout';
import {QueryFallback} from '../../components/QueryFallback';
import {ScrollContent} from '../../components/ScrollContent';
import {useMessages} from '../../hooks/messages';
import {useUnsentMessages} from '../../hooks/outbox';
import {useMarkRead} from '../../hooks/threads';
import type {ChatClinic} from '../../realtime/Outbox';
import {ThreadSkeleton} from './ChatSkeletons';
import {MessageList} from './MessageList';
import {StarterQuestions} from './StarterQuestions';
import {useReplyAnnouncement} from './useReplyAnnouncement';

type Props = {clinic: ChatClinic; thread: ThreadRead | null};

export function ThreadContent({clinic, thread}: Props) {
  const {latestQuery, messages, olderPage} = useMessages(thread?.id);
  const unsentMessages = useUnsentMessages(clinic.id, messages);
  const allMessages = useMemo(
    () => [...unsentMessages, ...messages],
    [unsentMessages, messages],
  );
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const unreadCount = thread?.unreadCount ?? 0;
  useMarkRead(messages[0], {unreadCount, isScrolledBack});
  useReplyAnnouncement(messages[0], clinic.name);

  if (allMessages.length > 0) {
    return (
      <MessageList
        clinicName={clinic.name}
        messages={allMessages}
        clinicReadSequence={thread?.clinicReadSequence ?? 0}
        unreadCount={unreadCount}
        olderPage={olderPage}
        isScrolledBack={isScrolledBack}
        onScrolledBackChange={setIsScrolledBack}
      />
    );
  }
  if (thread) {
    return (
      <ScrollContent>
        <Column justify="flex-end" style={styles.fallback}>
          <QueryFallback query={latestQuery} skeleton={<ThreadSkeleton />} />
        </Column>
      </ScrollContent>
    );
  }
  return <StarterQuestions clinic={clinic} />;
}

const styles = StyleSheet.create({fallback: {flexGrow: 1}});
