import {test} from './fixtures';

test.beforeEach(({phone}) => phone.launchApp());

test('welcome', async ({phone, t, captureScreen}) => {
  await captureScreen('welcome', phone.getButton(t('auth.signIn')));
  await phone.getButton(t('auth.signIn')).click();
  await captureScreen(
    'welcome-invalid',
    phone.getText(t('auth.validation.email')),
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
