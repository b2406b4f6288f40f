import {cancelBooking} from '../src/api/generated';
import {expect, test} from './support/fixtures';
import {signUpTestPatient} from './support/patients';
import {verifyPatientEmail} from './support/verification';

test('a cancellation notifies a waiting patient exactly once', async ({
  phone,
  stack,
  inbox,
  clinic,
  patient,
  booking,
}) => {
  const waitingPatient = await signUpTestPatient(stack);
  await verifyPatientEmail(waitingPatient, inbox);
  await phone.launchSignedIn(waitingPatient);
  await phone.openClinic(clinic.name);
  await phone.getButton('Book').click();
  await phone.getButton(/Join the waitlist for this day/).click();
  await phone.getButton('Join the waitlist').click();
  await expect(phone.getText('You are on the waitlist')).toBeVisible();

  await cancelBooking({client: patient.client, path: {id: booking.id}});

  await phone.getButton('View').click();
  await expect(phone.getButton('10:00')).toBeVisible();
  await phone.launchApp();
  await phone.openTab('Bookings');
  await expect(phone.getText('Time opened')).toBeVisible();
  await expect
    .poll(() => inbox.listMails(waitingPatient.email, /A time has opened/))
    .toHaveLength(1);
  expect(await phone.getText('A time has opened').count()).toBe(0);
});
