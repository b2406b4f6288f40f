import {bookDemoVisit, test} from './fixtures';

const HOUR_MS = 3_600_000;

/** Headless Chromium has no permission prompt, so the page gets `answer` in its place. */
async function setPromptAnswer(page, answer) {
  await page.addInitScript(permission => {
    Notification.requestPermission = async () => {
      Object.defineProperty(Notification, 'permission', {value: permission});
      return permission;
    };
  }, answer);
}

async function openNotificationSettings(phone, t) {
  await phone.openTab(t('common.tabs.MyPage'));
  await phone
    .getButton(new RegExp(`^${t('reminders.settings.title')}`))
    .click();
}

test('notification settings before the prompt', async ({
  phone,
  patient,
  t,
  captureScreen,
}) => {
  await phone.launchSignedIn(patient);
  await openNotificationSettings(phone, t);
  await captureScreen(
    'notifications-undetermined',
    phone.getButton(t('reminders.settings.allow')),
  );
});

for (const answer of ['granted', 'denied']) {
  test(`notification settings when ${answer}`, async ({
    page,
    phone,
    patient,
    t,
    captureScreen,
  }) => {
    await setPromptAnswer(page, answer);
    await phone.launchSignedIn(patient);
    await openNotificationSettings(phone, t);
    await phone.getButton(t('reminders.settings.allow')).click();
    await captureScreen(
      `notifications-${answer}`,
      phone.getText(t(`reminders.permissions.${answer}.title`)),
    );
  });
}

test('reminder in Bookings', async ({
  page,
  phone,
  patient,
  demoClinics: [clinic],
  t,
  captureScreen,
}) => {
  const booking = await bookDemoVisit(patient, clinic);
  await page.clock.setSystemTime(Date.parse(booking.start) - HOUR_MS);
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.Bookings'));
  await captureScreen(
    'bookings-reminder',
    phone.getControl('group', t('reminders.title')),
  );
});
