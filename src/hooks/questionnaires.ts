import {useQuery} from '@tanstack/react-query';
import {
  getQuestionnaire,
  listQuestionnaires,
  sendQuestionnaire,
  type BookingRead,
  type QuestionnaireWrite,
} from '../api/generated';
import {useAccount} from '../context/AccountContext';
import {bookingKeys} from './bookings';
import {useWrite} from './useWrite';

const questionnaireKeys = {
  latest: ['questionnaires', 'latest'],
  detail: (visitId: string) => ['questionnaires', 'detail', visitId],
};

export function useSentQuestionnaire(booking: BookingRead) {
  const {client} = useAccount();
  return useQuery({
    queryKey: questionnaireKeys.detail(booking.visitId),
    queryFn: async () =>
      (await getQuestionnaire({client, path: {id: booking.id}})).data,
    enabled: booking.questionnaireSentAt !== null,
    staleTime: Infinity,
  });
}

/** The questionnaire that the patient sent last, to any clinic, or null. */
export function useLatestQuestionnaire() {
  const {client} = useAccount();
  return useQuery({
    queryKey: questionnaireKeys.latest,
    queryFn: async () => {
      const {data} = await listQuestionnaires({client, query: {limit: 1}});
      return data.items[0] ?? null;
    },
  });
}

export function useSendQuestionnaire({id, visitId}: BookingRead) {
  const {client, queryClient} = useAccount();
  return useWrite(async (body: QuestionnaireWrite) => {
    try {
      const {data} = await sendQuestionnaire({client, path: {id}, body});
      queryClient.setQueryData(questionnaireKeys.detail(visitId), data);
      queryClient.setQueryData(questionnaireKeys.latest, data);
    } finally {
      // After a failure, the booking tells whether it was closed or already has a questionnaire.
      queryClient.invalidateQueries({queryKey: bookingKeys.all});
    }
  });
}
