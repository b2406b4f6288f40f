import {createWaitlistEntry} from '../../src/api/generated';
import {addDays, getToday, JAPAN_TIME_ZONE} from '../../src/utils/dates';
import {openPicker} from './bookingSteps';
import {bookDemoVisit, test} from './fixtures';

/** Passes each response of `url` through `transformItems`. */
function rewriteItems(page, url, transformItems) {
  return page.route(url, async route => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({
      response,
      json: {...body, items: transformItems(body.items)},
    });
  });
}

test('joining and leaving', async ({
  phone,
  page,
  patient,
  demoClinics: [clinic],
  t,
  captureScreen,
}) => {
  await phone.launchSignedIn(patient);
  await phone.openClinic(clinic.name);
  await openPicker(phone, t);
  await rewriteItems(page, /\/slots\?/, slots => slots.slice(-20));
  await phone.getControl('radio', t('booking.picker.female')).click();
  await captureScreen(
    'picker-full-day',
    phone.getText(t('booking.picker.emptyDay')),
  );
  await phone.getText(t('waitlist.offerMessage')).click();
  await captureScreen('waitlist-sheet', phone.getButton(t('waitlist.join')));
  await phone.getButton(t('waitlist.join')).click();
  await captureScreen(
    'waitlist-joined',
    phone.getText(t('waitlist.joinedTitle')),
  );
  await phone
    .getButton(new RegExp(t('waitlist.leave.label', {date: '.+'})))
    .click();
  await captureScreen(
    'waitlist-leave-sheet',
    phone.getButton(t('waitlist.leave.keep')),
  );
});

test('entries in Bookings', async ({
  phone,
  page,
  patient,
  demoClinics: [aoba, tsukikage],
  t,
  captureScreen,
}) => {
  await bookDemoVisit(patient, aoba, 7);
  for (const [index, clinic] of [aoba, tsukikage].entries()) {
    await createWaitlistEntry({
      client: patient.client,
      body: {
        clinicId: clinic.id,
        menuId: clinic.menus[0].id,
        date: addDays(getToday(JAPAN_TIME_ZONE), index + 3),
      },
    });
  }
  await rewriteItems(page, /\/waitlist\?/, ([first, ...others]) => [
    {...first, notifiedAt: new Date().toISOString()},
    ...others,
  ]);
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.Bookings'));
  await captureScreen(
    'bookings-waitlist',
    phone.getButton(t('waitlist.showTimes')),
  );
});
