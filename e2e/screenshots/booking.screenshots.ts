import {bookDemoVisit, test} from './fixtures';

const TIME = /^\d\d:\d\d$/;

test('clinic to result', async ({
  phone,
  patient,
  demoClinics: [clinic],
  t,
  captureScreen,
}) => {
  await phone.launchSignedIn(patient);
  await phone.openClinic(clinic.name);
  await captureScreen('clinic', phone.getButton(t('clinic.book')));
  await phone.getButton(new RegExp(clinic.staff[0].name)).click();
  await captureScreen('staff', phone.getButton(TIME));
  await phone.getButton(t('clinic.staff.book')).click();
  const openDay = new RegExp(t('booking.picker.openCount', {count: '[6-9]'}));
  await phone.getControl('radio', openDay).first().click();
  await captureScreen('picker', phone.getButton(TIME));
  await phone.getButton(TIME).first().click();
  await captureScreen('confirm', phone.getButton(t('booking.confirm.book')));
  await phone.getButton(t('booking.confirm.book')).click();
  await captureScreen('result', phone.getText(t('booking.result.confirmed')));
});

test('bookings', async ({
  phone,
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
  await phone.getButton(new RegExp(aoba.name)).first().click();
  await captureScreen(
    'booking-detail',
    phone.getButton(t('bookings.detail.cancel')),
  );
  await phone.getButton(t('bookings.detail.cancel')).click();
  await captureScreen(
    'booking-cancel-sheet',
    phone.getButton(t('bookings.cancel.keep')),
  );
});
