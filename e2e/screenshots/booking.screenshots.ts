import {cancelBooking, declineBooking} from '../../src/api/generated';
import {openPicker, TIME} from './bookingSteps';
import {bookDemoVisit, failRequests, stallRequests, test} from './fixtures';

const CREATE_BOOKING_URL = /\/bookings$/;

test('clinic to result', async ({
  phone,
  patient,
  demoClinics: [clinic],
  t,
  captureScreen,
}) => {
  const noteField = phone.getField(t('booking.confirm.note'));
  await phone.launchSignedIn(patient);
  await phone.openClinic(clinic.name);
  await captureScreen('clinic', phone.getButton(t('clinic.book')));
  await phone
    .getButton(new RegExp(t('clinic.closedDays', {days: '.+'})))
    .click();
  await captureScreen('clinic-hours', phone.getText(t('clinic.weekdays.mon')));
  await phone.getButton(new RegExp(clinic.staff[0].name)).click();
  await captureScreen('staff', phone.getButton(TIME));
  await openPicker(phone, t, t('clinic.staff.book'));
  await captureScreen('picker', phone.getButton(TIME));
  await phone.getButton(t('booking.picker.changeMenu')).click();
  await captureScreen('picker-menu-sheet', phone.getText(clinic.menus[1].name));
  await phone.getButton(t('common.close')).click();
  await phone.getButton(TIME).first().click();
  await captureScreen('confirm', phone.getButton(t('booking.confirm.book')));
  await noteField.fill(t('booking.confirm.notePlaceholder').repeat(50));
  await phone.getButton(t('booking.confirm.book')).click();
  await captureScreen('confirm-invalid', phone.page.getByRole('alert'));
  await noteField.clear();
  await phone.getButton(t('booking.confirm.book')).click();
  await captureScreen('result', phone.getText(t('booking.result.confirmed')));
});

test('request and its failures', async ({
  phone,
  page,
  patient,
  demoClinics: [, , clinic],
  t,
  captureScreen,
}) => {
  const submitButton = phone.getButton(t('booking.confirm.request'));
  await phone.launchSignedIn(patient);
  await phone.openClinic(clinic.name);
  await openPicker(phone, t);
  await phone.getButton(TIME).first().click();
  await page.route(CREATE_BOOKING_URL, route =>
    route.fulfill({status: 409, json: {code: 'slot_taken'}}),
  );
  await submitButton.click();
  await captureScreen(
    'picker-slot-taken',
    phone.getText(t('errors.codes.slot_taken')),
  );
  await phone.getButton(TIME).first().click();
  await failRequests(page, CREATE_BOOKING_URL);
  await submitButton.click();
  await captureScreen(
    'confirm-write-error',
    phone.getButton(t('common.retry')),
  );
  await stallRequests(page, CREATE_BOOKING_URL);
  await submitButton.click();
  await captureScreen('confirm-writing', submitButton);
  await page.unrouteAll();
  await captureScreen(
    'result-requested',
    phone.getText(t('booking.result.requested')),
  );
});

test('upcoming bookings', async ({
  phone,
  context,
  patient,
  demoClinics: [aoba, , stride],
  t,
  captureScreen,
}) => {
  await bookDemoVisit(patient, aoba, 1);
  await bookDemoVisit(patient, stride, 5, {staffPreference: 'any'});
  await bookDemoVisit(patient, aoba, 10);
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.Bookings'));
  await captureScreen(
    'bookings',
    phone.getText(t('bookings.statuses.requested')),
  );
  await phone.getButton(new RegExp(aoba.menus[0].name)).first().click();
  await captureScreen(
    'booking-detail',
    phone.getButton(t('bookings.detail.cancel')),
  );
  await phone.getButton(t('bookings.detail.change')).click();
  await captureScreen('picker-change', phone.getButton(TIME));
  await phone.getButton(t('common.back')).click();
  await context.setOffline(true);
  await captureScreen(
    'booking-detail-offline',
    phone.getText(t('common.offline')),
  );
  await phone.getButton(t('common.back')).click();
  await captureScreen('bookings-offline', phone.getText(t('common.offline')));
});

test('past bookings', async ({
  phone,
  patient,
  demoClinics: [aoba, , stride],
  t,
  captureScreen,
}) => {
  const cancelled = await bookDemoVisit(patient, aoba, 1);
  await cancelBooking({client: patient.client, path: {id: cancelled.id}});
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.Bookings'));
  await captureScreen(
    'bookings-empty',
    phone.getText(t('bookings.empty.upcoming.title')),
  );
  const declined = await bookDemoVisit(patient, stride, 2);
  await declineBooking({client: stride.client, path: {id: declined.id}});
  await captureScreen(
    'bookings-declined',
    phone.getButton(new RegExp(t('bookings.declined'))),
  );
  await phone.getText(t('bookings.past')).click();
  await captureScreen(
    'bookings-past',
    phone.getButton(t('bookings.bookAgain')),
  );
  await phone.getButton(new RegExp(stride.name)).click();
  await captureScreen(
    'booking-detail-declined',
    phone.getText(t('bookings.cancelReasons.clinic')),
  );
});
