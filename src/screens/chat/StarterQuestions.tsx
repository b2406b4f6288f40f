import Send from 'lucide-react-native/icons/send-horizontal';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PageIntro} from '../../components/PageIntro';
import {ScrollContent} from '../../components/ScrollContent';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {ChatClinic} from '../../realtime/Outbox';
import {useChatServices} from '../../realtime/useChatServices';

const TOPICS = [
  'effects',
  'pain',
  'sideEffects',
  'visitCount',
  'family',
] as const;

export function StarterQuestions({clinic}: {clinic: ChatClinic}) {
  const {t} = useTranslation();
  const {outbox} = useChatServices();
  const isOnline = useIsOnline();
  const questions = TOPICS.map(topic => t(`chat.starters.${topic}`));

  return (
    <ScrollContent>
      <PageIntro
        title={t('chat.intro.title')}
        message={t('chat.intro.message')}
      />
      <Notice tone="warning" message={t('chat.emergencyNotice')} />
      <AppText bold role="heading" variant="secondary" color="textMuted">
        {t('chat.intro.starters')}
      </AppText>
      <ListCard>
        {questions.map(text => (
          <ListRow
            key={text}
            title={text}
            trailing={
              <Icon
                icon={Send}
                size={18}
                color={isOnline ? 'primary' : 'textMuted'}
              />
            }
            actionIcon={null}
            disabled={!isOnline}
            onPress={() => outbox.addMessage(clinic, {text})}
          />
        ))}
      </ListCard>
    </ScrollContent>
  );
}
