import {readFile} from 'node:fs/promises';
import {listClinicBookings, putCoupon} from '../src/api/generated';
import {buildTokyoTime, listSlotStates} from './support/clinics';
import {expect, test} from './support/fixtures';
import {signUpTestPatient} from './support/patients';

async function chooseTime(phone, clinic, time) {
  await phone.openClinic(clinic.name);
  await phone.getButton('Book').click();
  await phone.getButton(time).click();
}

async function openBooking(phone, patient, booking) {
  await phone.launchSignedIn(patient);
  await phone.openTab('Bookings');
  await phone.getButton(new RegExp(booking.menuName)).click();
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
  await openBooking(phone, patient, booking);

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
  await openBooking(phone, patient, booking);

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

test('a coupon from the list is booked at the price shown', async ({
  phone,
  patient,
  clinic,
  booking,
}) => {
  await putCoupon({
    client: clinic.client,
    path: {externalId: 'coupon-1'},
    body: {
      userId: patient.id,
      title: 'Welcome back',
      discountPct: 15,
      validUntil: buildTokyoTime('00:00', 30),
    },
  });
  await phone.launchSignedIn(patient);
  await phone.openTab('My page');
  await phone.getButton(/^Coupons/).click();
  await phone.getButton(/Welcome back/).click();
  await phone.getButton('15:00').click();
  await expect(phone.getText('¥2,805')).toBeVisible();

  await phone.getButton('Book this time').click();

  await expect(phone.getText("You're booked")).toBeVisible();
  const {data} = await listClinicBookings({client: clinic.client});
  expect(data.items.map(({totalYen}) => totalYen)).toEqual([
    2805,
    booking.totalYen,
  ]);
});

test('Add to calendar opens the file of the visit', async ({
  phone,
  patient,
  booking,
}) => {
  await openBooking(phone, patient, booking);
  const download = phone.page.waitForEvent('download');

  await phone.getButton('Add to calendar').click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(content).toContain(`UID:${booking.visitId}`);
});
