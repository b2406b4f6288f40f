import {cancelBooking, sendQuestionnaire} from '../../src/api/generated';
import {answerAllQuestions, tapBodyDiagram} from '../support/questionnaire';
import {bookDemoVisit, failRequests, stallRequests, test} from './fixtures';

const QUESTIONNAIRE_URL = /\/questionnaire$/;

function getExample(t, name) {
  return t(`questionnaire.examples.${name}`).replace(/^(e\.g\. |例：)/, '');
}

async function openQuestionnaire({phone, patient, t}, booking) {
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.Bookings'));
  await phone.getButton(new RegExp(booking.clinic.name)).first().click();
  await phone.getButton(new RegExp(t('questionnaire.title'), 'i')).click();
}

function sendEarlierQuestionnaire({patient, t}, booking) {
  return sendQuestionnaire({
    client: patient.client,
    path: {id: booking.id},
    body: {
      purpose: 'illness',
      pain: 5,
      bodyAreas: [],
      answers: {
        complaint: getExample(t, 'complaint'),
        history: getExample(t, 'history'),
        medications: getExample(t, 'medications'),
        onset: 'earlier',
        medicalCare: 'past',
        pregnancy: 'no',
        pacemaker: 'no',
        bloodThinners: 'no',
        metalAllergy: 'not_sure',
        fainting: 'no',
      },
    },
  });
}

test('questionnaire', async ({
  phone,
  page,
  context,
  patient,
  demoClinics: [clinic],
  t,
  captureScreen,
}) => {
  const getChoice = name =>
    phone.getControl('radio', new RegExp(t(`questionnaire.choices.${name}`)));
  const nextButton = phone.getButton(t('questionnaire.next'));
  const sendButton = phone.getButton(t('questionnaire.send'));
  const doneButton = phone.getButton(t('questionnaire.done'));
  const useButton = phone.getButton(t('questionnaire.previous.use'));
  const retryButton = phone.getButton(t('common.retry'));
  await sendEarlierQuestionnaire(
    {patient, t},
    await bookDemoVisit(patient, clinic, 8),
  );
  await openQuestionnaire(
    {phone, patient, t},
    await bookDemoVisit(patient, clinic),
  );

  await getChoice('sports').click();
  await nextButton.click();
  await nextButton.click();
  await captureScreen(
    'questionnaire-sports-invalid',
    phone.getText(t('questionnaire.required')),
  );
  await phone.getButton(t('common.back')).first().click();
  await getChoice('upkeep_beauty').click();
  await nextButton.click();
  await captureScreen('questionnaire-beauty', nextButton);
  await phone.getButton(t('common.back')).last().click();
  await getChoice('illness').click();
  await captureScreen('questionnaire-purpose', nextButton);
  await nextButton.click();

  await phone
    .getField(t('questionnaire.questions.complaint'))
    .fill(getExample(t, 'complaint'));
  await getChoice('within_month').click();
  await getChoice('never').click();
  await page.getByRole('slider').click();
  await captureScreen('questionnaire-complaint', nextButton);
  await nextButton.click();

  await phone.openTab(t('questionnaire.body.back'));
  await tapBodyDiagram(phone, 'back', {x: 120, y: 85});
  await tapBodyDiagram(phone, 'back', {x: 168, y: 120});
  await tapBodyDiagram(phone, 'back', {x: 120, y: 215});
  await captureScreen('questionnaire-body', nextButton);
  await phone.getButton(t('questionnaire.body.chooseFromList')).click();
  await captureScreen('questionnaire-body-list', doneButton);
  await doneButton.click();
  await nextButton.click();

  await captureScreen('questionnaire-health', sendButton);
  await phone
    .getButton(new RegExp(t('questionnaire.previous.offer', {date: '.+'})))
    .click();
  await captureScreen('questionnaire-previous', useButton);
  await useButton.click();
  await answerAllQuestions(phone, t('questionnaire.choices.no'));
  await context.setOffline(true);
  await captureScreen(
    'questionnaire-offline',
    phone.getText(t('common.offline')),
  );
  await context.setOffline(false);
  await failRequests(page, QUESTIONNAIRE_URL);
  await sendButton.click();
  await captureScreen('questionnaire-failed', retryButton);
  await stallRequests(page, QUESTIONNAIRE_URL);
  await sendButton.click();
  await captureScreen('questionnaire-sending', page.getByRole('progressbar'));
  await page.unroute(QUESTIONNAIRE_URL);
  await captureScreen('questionnaire-sent', doneButton);
});

test('sent questionnaire without data', async ({
  phone,
  page,
  patient,
  demoClinics: [clinic],
  t,
  captureScreen,
}) => {
  const booking = await bookDemoVisit(patient, clinic);
  await sendEarlierQuestionnaire({patient, t}, booking);
  await stallRequests(page, QUESTIONNAIRE_URL);
  await openQuestionnaire({phone, patient, t}, booking);
  await captureScreen('questionnaire-loading', page.getByRole('progressbar'));
  await failRequests(page, QUESTIONNAIRE_URL);
  await openQuestionnaire({phone, patient, t}, booking);
  await captureScreen(
    'questionnaire-error',
    phone.getText(t('common.loadFailed')),
  );
});

test('questionnaire of a cancelled booking', async ({
  phone,
  patient,
  demoClinics: [clinic],
  t,
  captureScreen,
}) => {
  const booking = await bookDemoVisit(patient, clinic);
  await openQuestionnaire({phone, patient, t}, booking);
  await cancelBooking({client: patient.client, path: {id: booking.id}});
  await captureScreen(
    'questionnaire-closed',
    phone.getText(t('questionnaire.closedTitle')),
  );
});
