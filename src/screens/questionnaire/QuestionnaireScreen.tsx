import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {BookingRead} from '../../api/generated';
import BookingsIllustration from '../../assets/illustrations/bookings.svg';
import {EmptyState} from '../../components/EmptyState';
import {FallbackScreen} from '../../components/FallbackScreen';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {CardListSkeleton} from '../../components/Skeleton';
import {useBooking} from '../../hooks/bookings';
import {useSentQuestionnaire} from '../../hooks/questionnaires';
import type {ScreenProps} from '../../navigation/routes';
import {isActiveBooking} from '../../utils/bookings';
import {QuestionnaireForm} from './QuestionnaireForm';
import {SentQuestionnaire} from './SentQuestionnaire';

const SKELETON = <CardListSkeleton imageSize={40} />;

export function QuestionnaireScreen({route}: ScreenProps<'Questionnaire'>) {
  const {t} = useTranslation();
  const query = useBooking(route.params.bookingId);
  return query.data ? (
    <BookingQuestionnaire key={query.data.visitId} booking={query.data} />
  ) : (
    <FallbackScreen
      title={t('questionnaire.title')}
      query={query}
      skeleton={SKELETON}
    />
  );
}

function BookingQuestionnaire({booking}: {booking: BookingRead}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useSentQuestionnaire(booking);
  const title = t('questionnaire.title');

  if (query.data) {
    return <SentQuestionnaire booking={booking} questionnaire={query.data} />;
  }
  if (booking.questionnaireSentAt) {
    return <FallbackScreen title={title} query={query} skeleton={SKELETON} />;
  }
  if (isActiveBooking(booking)) {
    return <QuestionnaireForm booking={booking} />;
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          illustration={BookingsIllustration}
          title={t('questionnaire.closedTitle')}
          message={t('questionnaire.closedMessage')}
          action={{label: t('common.close'), onPress: navigation.goBack}}
        />
      </ScrollContent>
    </Screen>
  );
}
