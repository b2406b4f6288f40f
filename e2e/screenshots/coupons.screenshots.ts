import {publishDemoCoupons} from '../../dev/clinic/demo/coupons';
import {openPicker, TIME} from './bookingSteps';
import {bookDemoVisit, test} from './fixtures';

test('coupon to booking, change and cancel', async ({
  phone,
  patient,
  demoClinics,
  language,
  t,
  captureScreen,
}) => {
  const [aoba, tsukikage] = demoClinics;
  await publishDemoCoupons(demoClinics, language);
  await bookDemoVisit(patient, aoba, 10);
  await bookDemoVisit(patient, tsukikage, 7);
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.MyPage'));
  await phone.getButton(new RegExp(t('coupons.title'))).click();
  await captureScreen('coupons', phone.getText(tsukikage.name));
  await openPicker(phone, t, new RegExp(aoba.name));
  await captureScreen('picker-coupon', phone.getButton(TIME));
  await phone.getButton(TIME).last().click();
  await captureScreen('confirm-coupon', phone.getText(t('coupons.applied')));
  await phone.getButton(t('coupons.change')).click();
  await captureScreen('confirm-coupon-sheet', phone.getText(t('coupons.none')));
  await phone.getButton(t('common.close')).click();
  await phone.getButton(t('booking.confirm.book')).click();
  await phone.getButton(t('booking.result.later')).click();
  await phone.getButton(new RegExp(t('booking.anyPractitioner'))).click();
  await phone.getButton(t('bookings.detail.cancel')).click();
  await captureScreen(
    'booking-cancel-sheet',
    phone.getButton(t('bookings.cancel.keep')),
  );
  await phone.getButton(t('bookings.cancel.keep')).click();
  await phone.getButton(t('bookings.detail.change')).click();
  const openDay = new RegExp(t('booking.picker.openCount', {count: '\\d+'}));
  await phone.getControl('radio', openDay).last().click();
  await phone.getButton(TIME).first().click();
  await captureScreen(
    'confirm-change',
    phone.getText(t('coupons.notCarriedOver')),
  );
});
