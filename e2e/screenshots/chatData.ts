import {Client} from 'pg';
import {renderArtwork, uploadArtwork} from '../../dev/clinic/artwork';
import {markClinicThreadRead, uploadMedia} from '../../src/api/generated';
import {openTestThread} from '../support/chat';

export const LONG_CLINIC_NAME =
  '医療法人社団やすらぎ会 東洋医学はり・きゅう総合治療院 恵比寿駅前さくら通り分院';

export const TEXTS = {
  en: {
    question: 'Does it hurt? I have never tried acupuncture.',
    answer:
      'Our needles are about as thin as a hair. Most people feel only a light tap.',
    photoAnswer: 'Thank you. We will look at that shoulder first tomorrow.',
    followUp: 'Can my mother come too?',
    visitCount: 'How many visits will I need?',
    symptom: 'My right shoulder is stiff every morning and aches by evening. ',
  },
  ja: {
    question: '鍼ははじめてなのですが、痛くないですか？',
    answer:
      '髪の毛ほどの細い鍼を使いますので、軽くトンと触れる程度に感じる方がほとんどです。',
    photoAnswer: 'お写真ありがとうございます。明日はまず右肩を拝見しますね。',
    followUp: '母も一緒に伺えますか？',
    visitCount: '何回くらい通えばよいですか？',
    symptom: '毎朝右肩がこわばり、夕方になると首のあたりまで痛みます。',
  },
};

async function backdateMessages(stack, thread, interval) {
  const database = new Client(stack.settings.DATABASE_URL);
  await database.connect();
  await database.query(
    'UPDATE message SET sent_at = sent_at - $1::interval WHERE thread_id = $2',
    [interval, thread.id],
  );
  await database.end();
}

async function uploadPatientPhoto({client}) {
  const file = new Blob([await renderArtwork('records/posture-before')]);
  return (await uploadMedia({client, body: {file}})).data.id;
}

/** Writes a question of yesterday and a photo of today, each with an unread reply. */
export async function writeConversation(stack, patient, clinic) {
  const texts = TEXTS[stack.language];
  const thread = await openTestThread(patient, clinic);
  await thread.sendAsPatient({text: texts.question});
  await backdateMessages(stack, thread, '8 minutes');
  await thread.sendAsClinic({text: texts.answer});
  await backdateMessages(stack, thread, '1 day');
  await thread.sendAsPatient({mediaId: await uploadPatientPhoto(patient)});
  await backdateMessages(stack, thread, '6 minutes');
  await markClinicThreadRead({
    client: clinic.client,
    path: {id: thread.id},
    body: {},
  });
  await thread.sendAsClinic({text: texts.photoAnswer});
}

export async function writeOlderThreads(stack, patient, [first, second]) {
  const photoThread = await openTestThread(patient, first);
  await photoThread.sendAsClinic({
    mediaId: await uploadArtwork(first, 'records/posture-after'),
  });
  await backdateMessages(stack, photoThread, '19 days');
  const textThread = await openTestThread(patient, second);
  await textThread.sendAsPatient({text: TEXTS[stack.language].visitCount});
  await backdateMessages(stack, textThread, '1 day');
}
