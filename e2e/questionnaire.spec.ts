import {getClinicBooking} from '../src/api/generated';
import {expect, test} from './support/fixtures';
import {answerAllQuestions, tapBodyDiagram} from './support/questionnaire';

const COMPLAINT = 'What would you like help with?';

async function openQuestionnaire(phone) {
  await phone.openTab('Bookings');
  await phone.getButton(/Shoulder care/).click();
  await phone.getButton(/questionnaire/i).click();
}

test.beforeEach(async ({phone, patient, booking: _booking}) => {
  await phone.launchSignedIn(patient);
  await openQuestionnaire(phone);
  await phone.getControl('radio', /Sports injury/).click();
  await phone.getButton('Next').click();
});

async function sendSportsAnswers(phone) {
  await phone.getField('Sport').fill('Baseball');
  await phone.getField('Position or event (optional)').fill('Pitcher');
  await phone.getField(COMPLAINT).fill('It hurts when I throw.');
  await phone.getControl('radio', 'Past month').click();
  await phone.getControl('slider', 'Pain right now').click();
  await phone.getButton('Next').click();
  await tapBodyDiagram(phone, 'front', {x: 72, y: 120});
  // Beside the drawn elbow, in its enlarged touch target.
  await tapBodyDiagram(phone, 'front', {x: 25, y: 185});
  await phone.getButton('Next').click();
  await answerAllQuestions(phone, 'No');
  await phone.getButton('Send').click();
  await expect(phone.getText(/^Sent to /)).toBeVisible();
}

test('acceptance check 6: questionnaire variant', async ({phone, page}) => {
  await sendSportsAnswers(phone);

  await phone.launchApp();
  await openQuestionnaire(phone);

  await expect(phone.getText(/^(Baseball|Pitcher)$/)).toHaveCount(2);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('the clinic reads what the patient answered', async ({
  phone,
  clinic,
  booking,
}) => {
  await sendSportsAnswers(phone);

  const {data} = await getClinicBooking({
    client: clinic.client,
    path: {id: booking.id},
  });

  expect(data.questionnaire).toMatchObject({
    purpose: 'sports',
    answers: {sport: 'Baseball', onset: 'within_month', pacemaker: 'no'},
    pain: 5,
    bodyAreas: ['shoulder_right', 'elbow_right'],
  });
});

test('a questionnaire draft survives a restart', async ({phone}) => {
  await phone.getField(COMPLAINT).fill('肩が痛い');

  await phone.launchApp();
  await openQuestionnaire(phone);

  await expect(phone.getField(COMPLAINT)).toHaveValue('肩が痛い');
});
