import {listClinicBookings} from '../src/api/generated';
import {listSlotStates} from './support/clinics';
import {expect, test} from './support/fixtures';
import {PASSWORD, signUpTestPatient} from './support/patients';

async function chooseTime(phone, clinic, time) {
  await phone.openClinic(clinic.name);
  await phone.getButton('Book').click();
  await phone.getButton(time).click();
}

async function listBookingStatuses({client}) {
  return (await listClinicBookings({client})).data.items
    .map(booking => booking.status)
    .reverse();
}

test('acceptance check 3: booking with autoconfirm', async ({
  phone,
  patient,
  clinic,
}) => {
  await phone.launchSignedIn(patient);
  await chooseTime(phone, clinic, '10:00');

  await phone.getButton('Book this time').click();

  await expect(phone.getText("You're booked")).toBeVisible();
  expect(await listBookingStatuses(clinic)).toEqual(['confirmed']);
  expect(await listSlotStates(clinic)).toEqual(['booked', 'open']);
});

test('acceptance check 4: slot race', async ({
  phone,
  otherPhone,
  patient,
  clinic,
  stack,
}) => {
  await phone.launchSignedIn(patient);
  await otherPhone.launchSignedIn(await signUpTestPatient(stack));
  await chooseTime(phone, clinic, '10:00');
  await chooseTime(otherPhone, clinic, '10:00');

  const outcomes = await Promise.all(
    [phone, otherPhone].map(async submittingPhone => {
      await submittingPhone.getButton('Book this time').click();
      return submittingPhone
        .getText(/You're booked|This time was just taken/)
        .textContent();
    }),
  );

  expect(outcomes.sort()).toEqual([
    'This time was just taken',
    "You're booked",
  ]);
});

test('acceptance check 5: change booking', async ({
  phone,
  patient,
  clinic,
  booking,
}) => {
  await phone.launchSignedIn(patient);
  await phone.openTab('Bookings');
  await phone.getButton(new RegExp(booking.menuName)).click();

  await phone.getButton('Change').click();
  await phone.getButton('15:00').click();
  await phone.getButton('Change to this time').click();

  await expect(phone.getText("You're booked")).toBeVisible();
  expect(await listBookingStatuses(clinic)).toEqual(['cancelled', 'confirmed']);
  expect(await listSlotStates(clinic)).toEqual(['open', 'booked']);
});

test('cancelling reopens the slot', async ({
  phone,
  patient,
  clinic,
  booking,
}) => {
  await phone.launchSignedIn(patient);
  await phone.openTab('Bookings');
  await phone.getButton(new RegExp(booking.menuName)).click();

  await phone.getButton('Cancel').click();
  await phone.getButton('Cancel booking').click();

  await expect(phone.getText('You cancelled this booking.')).toBeVisible();
  expect(await listSlotStates(clinic)).toEqual(['open', 'open']);
});

test('Retry after a lost response shows the same booking', async ({
  phone,
  patient,
  clinic,
}) => {
  await phone.launchSignedIn(patient);
  await chooseTime(phone, clinic, '10:00');
  await phone.page.route(
    '**/bookings',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await phone.getButton('Book this time').click();

  await phone.getButton('Retry').click();

  await expect(phone.getText("You're booked")).toBeVisible();
  expect(await listBookingStatuses(clinic)).toEqual(['confirmed']);
});

test('a guest who signs in continues with the chosen time', async ({
  phone,
  patient,
  clinic,
}) => {
  await phone.launchApp();
  await phone.getButton('Look around first').click();
  await chooseTime(phone, clinic, '15:00');

  await phone.getField('E-mail').fill(patient.email);
  await phone.getField('Password').fill(PASSWORD);
  await phone.getButton('Sign in').click();

  await expect(phone.getText('15:00–15:30')).toBeVisible();
});
