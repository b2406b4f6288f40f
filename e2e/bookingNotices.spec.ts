import {confirmBooking, declineBooking} from '../src/api/generated';
import {publishTestClinic} from './support/clinics';
import {expect, test as base} from './support/fixtures';
import {bookThroughApi, signUpTestPatient} from './support/patients';
import {verifyPatientEmail} from './support/verification';

// Without autoconfirm, the `booking` fixture is a request.
const test = base.extend({
  clinic: async ({stack}, provideFixture) =>
    provideFixture(await publishTestClinic(stack, {autoConfirm: false})),
});

for (const {sendDecision, expectedStatus} of [
  {sendDecision: confirmBooking, expectedStatus: 'Confirmed'},
  {sendDecision: declineBooking, expectedStatus: 'Declined'},
]) {
  test(`an open booking changes to ${expectedStatus} over the socket`, async ({
    phone,
    patient,
    clinic,
    booking,
  }) => {
    await phone.launchSignedIn(patient);
    await phone.openTab('Bookings');
    await phone.getButton(new RegExp(booking.menuName)).click();
    await expect(
      phone.getText('Waiting for the clinic to confirm.'),
    ).toBeVisible();

    await sendDecision({client: clinic.client, path: {id: booking.id}});

    await expect(phone.getText(expectedStatus)).toBeVisible();
  });
}

test('a declined booking leaves a notice in the upcoming list', async ({
  phone,
  patient,
  clinic,
  booking,
}) => {
  await phone.launchSignedIn(patient);
  await phone.openTab('Bookings');
  await expect(phone.getText('Requested')).toBeVisible();

  await declineBooking({client: clinic.client, path: {id: booking.id}});

  await expect(phone.getButton(/could not take your booking/)).toBeVisible();
});

test("a confirmation is mailed in the patient's language", async ({
  stack,
  clinic,
  inbox,
}) => {
  const patient = await signUpTestPatient(stack, {locale: 'ja'});
  await verifyPatientEmail(patient, inbox);
  const booking = await bookThroughApi(patient, {
    slotId: clinic.slots[0].id,
    menuId: clinic.menu.id,
  });

  await confirmBooking({client: clinic.client, path: {id: booking.id}});

  await expect
    .poll(() => inbox.listMails(patient.email, /ご予約が確定しました/))
    .toMatchObject([{text: expect.stringMatching(/\d+月\d+日\(.\) 10:00/)}]);
});
