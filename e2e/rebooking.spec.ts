import {
  cancelBooking,
  listClinicBookings,
  sendQuestionnaire,
} from '../src/api/generated';
import {expect, test} from './support/fixtures';
import {registerChart, writeRecord} from './support/treatment';
import {verifyPatientEmail} from './support/verification';

const QUESTIONNAIRE = {
  purpose: 'illness',
  pain: 5,
  bodyAreas: [],
  answers: {
    complaint: 'Stiff shoulders',
    history: 'Asthma as a child',
    onset: 'earlier',
    medicalCare: 'past',
    pregnancy: 'no',
    pacemaker: 'no',
    bloodThinners: 'no',
    metalAllergy: 'no',
    fainting: 'no',
  },
};

async function openPastBookings(phone, patient) {
  await phone.launchSignedIn(patient);
  await phone.openTab('Bookings');
  await phone.getText('Past').click();
}

async function rebookInThreeTaps(phone) {
  await phone.getButton('Book again').click();
  await phone.getButton('15:00').click();
  await phone.getButton('Book this time').click();
  await expect(phone.getText("You're booked")).toBeVisible();
}

async function getLatestBooking({client}) {
  return (await listClinicBookings({client})).data.items[0];
}

test('rebooking from a past booking takes three taps', async ({
  phone,
  patient,
  clinic,
  booking,
}) => {
  await cancelBooking({client: patient.client, path: {id: booking.id}});
  await openPastBookings(phone, patient);

  await rebookInThreeTaps(phone);

  expect(await getLatestBooking(clinic)).toMatchObject({
    status: 'confirmed',
    menuId: booking.menuId,
    staffId: booking.staffId,
    staffPreference: 'named',
  });
});

test('rebooking from a record takes three taps', async ({
  phone,
  patient,
  clinic,
  inbox,
}) => {
  await registerChart(clinic, patient);
  await verifyPatientEmail(patient, inbox);
  await writeRecord(clinic, patient);
  await phone.launchSignedIn(patient);
  await phone.openTab('Records');
  await phone.getText('Pain 7 → 3').click();

  await rebookInThreeTaps(phone);

  expect(await getLatestBooking(clinic)).toMatchObject({
    staffId: clinic.staff.id,
    staffPreference: 'named',
  });
});

test('the questionnaire of a later booking offers the previous answers', async ({
  phone,
  patient,
  booking,
}) => {
  const options = {client: patient.client, path: {id: booking.id}};
  await sendQuestionnaire({...options, body: QUESTIONNAIRE});
  await cancelBooking(options);
  await openPastBookings(phone, patient);
  await rebookInThreeTaps(phone);
  await phone.getButton('Fill in now').click();
  await phone.getControl('radio', /Sports injury/).click();
  await phone.getButton('Next').click();
  await phone.getField('Sport').fill('Baseball');
  await phone.getField('What would you like help with?').fill('Elbow pain');
  await phone.getControl('radio', 'Past month').click();
  await phone.getControl('slider', 'Pain right now').click();
  await phone.getButton('Next').click();
  await phone.getButton('Next').click();

  await phone.getButton(/^Review your answers from/).click();

  await expect(phone.getText('Asthma as a child')).toBeVisible();
});
