import {
  archiveMenu,
  putCoupon,
  putMenu,
  putStaff,
} from '../../src/api/generated';
import {buildTokyoTime, publishTestClinic} from '../support/clinics';
import {openPicker, TIME} from './bookingSteps';
import {failRequests, stallRequests, test as base} from './fixtures';

const test = base.extend({
  /** Captures the loading and the error state of the screen that `openScreen` shows. */
  captureFallbacks: (
    {phone, page, patient, t, captureScreen},
    provideFixture,
  ) =>
    provideFixture(async (name, url, openScreen) => {
      await stallRequests(page, url);
      await phone.launchSignedIn(patient);
      await openScreen();
      await captureScreen(
        `${name}-loading`,
        phone.getControl('progressbar', t('common.loading')),
      );
      await failRequests(page, url);
      await phone.launchApp();
      await openScreen();
      await captureScreen(
        `${name}-error`,
        phone.getButton(t('common.tryAgain')),
      );
    }),
});

test('clinic fallbacks', async ({
  phone,
  demoClinics: [clinic],
  captureFallbacks,
}) => {
  await captureFallbacks('clinic', new RegExp(`/clinics/${clinic.id}$`), () =>
    phone.openClinic(clinic.name),
  );
});

test('picker fallbacks', async ({
  phone,
  demoClinics: [clinic],
  t,
  captureFallbacks,
}) => {
  await captureFallbacks('picker', /\/slots\?/, async () => {
    await phone.openClinic(clinic.name);
    await phone.getButton(t('clinic.book')).click();
  });
});

test('staff fallbacks', async ({
  phone,
  page,
  patient,
  demoClinics: [clinic],
  t,
  captureScreen,
}) => {
  const clinicUrl = new RegExp(`/clinics/${clinic.id}$`);
  const staffCard = phone.getButton(new RegExp(clinic.staff[0].name));
  const retryButton = phone.getButton(t('common.tryAgain'));
  await phone.launchSignedIn(patient);
  await phone.openClinic(clinic.name);
  await staffCard.waitFor();
  // The profile opens from the cached clinic, which only a 404 removes.
  await page.route(clinicUrl, route =>
    route.fulfill({status: 404, json: {code: 'not_found'}}),
  );
  await staffCard.click();
  await captureScreen('staff-error', retryButton);
  await stallRequests(page, clinicUrl);
  await retryButton.click();
  await captureScreen(
    'staff-loading',
    phone.getControl('progressbar', t('common.loading')),
  );
});

test('bookings fallbacks', async ({phone, t, captureFallbacks}) => {
  await captureFallbacks('bookings', /\/bookings\?/, () =>
    phone.openTab(t('common.tabs.Bookings')),
  );
});

for (const name of ['coupons', 'favorites']) {
  test(`${name} fallbacks`, async ({
    phone,
    page,
    t,
    captureFallbacks,
    captureScreen,
  }) => {
    await captureFallbacks(name, new RegExp(`/${name}\\?`), async () => {
      await phone.openTab(t('common.tabs.MyPage'));
      await phone.getButton(new RegExp(t(`${name}.title`))).click();
    });
    await page.unrouteAll();
    await phone.getButton(t('common.tryAgain')).click();
    await captureScreen(
      `${name}-empty`,
      phone.getText(t(`${name}.emptyTitle`)),
    );
  });
}

test('guest bookings', async ({phone, t, captureScreen}) => {
  await phone.launchApp();
  await phone.getButton(t('auth.lookAround')).click();
  await phone.openTab(t('common.tabs.Bookings'));
  await captureScreen(
    'bookings-guest',
    phone.getText(t('bookings.guestTitle')),
  );
});

test('clinic offline', async ({
  phone,
  context,
  patient,
  demoClinics: [clinic],
  t,
  captureScreen,
}) => {
  await phone.launchSignedIn(patient);
  await phone.openClinic(clinic.name);
  await openPicker(phone, t);
  await phone.getButton(TIME).first().click();
  await context.setOffline(true);
  for (const name of ['confirm', 'picker', 'clinic']) {
    await captureScreen(`${name}-offline`, phone.getText(t('common.offline')));
    await phone.getButton(t('common.back')).click();
  }
});

test('clinic without a menu', async ({
  phone,
  patient,
  clinic,
  t,
  captureScreen,
}) => {
  await archiveMenu({client: clinic.client, path: {externalId: 'menu-1'}});
  await phone.launchSignedIn(patient);
  await phone.openClinic(clinic.name);
  await captureScreen('clinic-no-menus', phone.getText(t('clinic.noMenus')));
});

test('long names, no photo and 30 practitioners', async ({
  phone,
  stack,
  patient,
  t,
  captureScreen,
}) => {
  const {client, name} = await publishTestClinic(stack, {
    name: '医療法人社団見本会 東洋医学総合はりきゅうマッサージ治療院 中央駅東口駅前本院',
    area: '鹿児島県いちき串木野市',
    address:
      '鹿児島県いちき串木野市見本町12-34-56 見本メディカルタワー別館18階1801号室',
  });
  const menuName =
    '初回限定カウンセリング付き全身調整鍼灸＋美容鍼プレミアムコース';
  const couponTitle = '開院10周年記念・ご新規さま限定の特別ご優待クーポン';
  await putMenu({
    client,
    path: {externalId: 'menu-1'},
    body: {name: menuName, minutes: 30, priceYen: 128_000},
  });
  await putCoupon({
    client,
    path: {externalId: 'coupon-1'},
    body: {
      title: couponTitle,
      discountYen: 10_000,
      validUntil: buildTokyoTime('00:00', 400),
    },
  });
  for (let number = 1; number <= 30; number += 1) {
    await putStaff({
      client,
      path: {externalId: `staff-${number}`},
      body: {
        name: `副院長兼美容鍼灸主任スタッフ ${number}`,
        sex: 'f',
        years: number,
      },
    });
  }
  await phone.launchSignedIn(patient);
  await phone.openClinic(name);
  await captureScreen('clinic-long', phone.getButton(t('clinic.book')));
  await phone.getText(menuName).scrollIntoViewIfNeeded();
  await captureScreen('clinic-long-scrolled', phone.getText(menuName));
  await phone.getButton(/スタッフ 30/).click();
  await captureScreen(
    'staff-long',
    phone.getText(t('booking.picker.emptyRange')),
  );
  await phone.getButton(t('common.back')).click();
  await phone.getText(couponTitle).click();
  await phone.getControl('radio', /スタッフ 1$/).click();
  await captureScreen('picker-long', phone.getButton(TIME));
  await phone.getButton(TIME).first().click();
  await captureScreen('confirm-long', phone.getText(t('coupons.applied')));
  await phone.getButton(t('booking.confirm.book')).click();
  await captureScreen(
    'result-long',
    phone.getButton(t('booking.result.later')),
  );
  await phone.getButton(t('booking.result.later')).click();
  await captureScreen('bookings-long', phone.getButton(t('bookings.map')));
  await phone.getButton(new RegExp(menuName)).click();
  await captureScreen('booking-detail-long', phone.getText(couponTitle));
});
