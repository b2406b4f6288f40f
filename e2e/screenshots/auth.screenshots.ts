import {failRequests, stallRequests, test} from './fixtures';

const LOGIN_URL = /\/auth\/login/;

test.beforeEach(({phone}) => phone.launchApp());

test('welcome', async ({phone, t, captureScreen}) => {
  await captureScreen('welcome', phone.getButton(t('auth.signIn')));
  await phone.getButton(t('auth.signIn')).click();
  await captureScreen(
    'welcome-invalid',
    phone.getText(t('auth.validation.email')),
  );
});

test('sign-in opened by a guest', async ({phone, t, captureScreen}) => {
  await phone.getButton(t('auth.lookAround')).click();
  await phone.openTab(t('common.tabs.Bookings'));
  await phone.getButton(t('auth.signIn')).click();
  await captureScreen('welcome-guest', phone.getButton(t('auth.notNow')));
});

async function submitSignIn(phone, t) {
  await phone.getField(t('auth.email')).fill('hana@example.com');
  await phone.getField(t('auth.password')).fill('example-password');
  await phone.getButton(t('auth.signIn')).click();
}

test('sign-in writing', async ({phone, t, captureScreen}) => {
  await stallRequests(phone.page, LOGIN_URL);
  await submitSignIn(phone, t);
  await captureScreen('welcome-writing', phone.page.getByRole('progressbar'));
});

test('sign-in write error', async ({phone, t, captureScreen}) => {
  await failRequests(phone.page, LOGIN_URL);
  await submitSignIn(phone, t);
  await captureScreen(
    'welcome-write-error',
    phone.getButton(t('common.retry')),
  );
});

test('sign-in offline', async ({phone, context, t, captureScreen}) => {
  await phone.getButton(t('auth.signIn')).waitFor();
  await context.setOffline(true);
  await captureScreen('welcome-offline', phone.getText(t('common.offline')));
});

test('leaving the sign-up form', async ({phone, t, captureScreen}) => {
  await phone.getButton(t('auth.createAccount')).click();
  await phone.getField(t('auth.name')).fill('山田 花');
  await phone.getButton(t('common.back')).click();
  await captureScreen(
    'sign-up-discard',
    phone.getText(t('common.discard.title')),
  );
});

test('sign-up', async ({phone, t, captureScreen}) => {
  await phone.getButton(t('auth.createAccount')).click();
  await captureScreen('sign-up', phone.getField(t('auth.name')));
  await phone.getButton(t('auth.signUp')).click();
  await captureScreen(
    'sign-up-invalid',
    phone.getText(t('auth.validation.email')),
  );
  await phone.getButton(t('auth.consent.read')).click();
  await captureScreen(
    'sign-up-consent',
    phone.getText(t('auth.consent.title')),
  );
});

test('password reset', async ({phone, t, captureScreen}) => {
  await phone.getField(t('auth.email')).fill('hana@example.com');
  await phone.getButton(t('auth.forgotPassword')).click();
  await captureScreen('reset-email', phone.getButton(t('auth.reset.sendCode')));
  await phone.getButton(t('auth.reset.sendCode')).click();
  await captureScreen('reset-code', phone.getField(t('auth.code')));
});
