import {useMemo} from 'react';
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

type Props = {clinic: ChatClinic; thread: ThreadRead | null};

export function ThreadContent({clinic, thread}: Props) {
  const {latestQuery, messages, olderPage} = useMessages(thread?.id);
  const unsentMessages = useUnsentMessages(clinic.id, messages);
  const allMessages = useMemo(
    () => [...unsentMessages, ...messages],
    [unsentMessages, messages],
  );
  useMarkRead(messages[0], thread?.unreadCount ?? 0);

  if (allMessages.length > 0) {
    return (
      <MessageList
        clinicName={clinic.name}
        messages={allMessages}
        clinicReadSequence={thread?.clinicReadSequence ?? 0}
        olderPage={olderPage}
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
