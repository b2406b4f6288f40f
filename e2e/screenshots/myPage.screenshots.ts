import {putCoupon, putLink} from '../../src/api/generated';
import {buildTokyoTime} from '../support/clinics';
import {BIRTH_YEAR, PASSWORD, signUpTestPatient} from '../support/patients';
import {verifyPatientEmail} from '../support/verification';
import {failRequests, stallRequests, test} from './fixtures';

const FICTIONAL_NAMES = {en: 'Hana Yamada', ja: '山田 花'};

async function openMyPage(phone, patient, t) {
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.MyPage'));
}

function getRow(phone, title) {
  return phone.getButton(new RegExp(`^${title}`));
}

test('my page', async ({
  phone,
  stack,
  inbox,
  demoClinics,
  language,
  t,
  captureScreen,
}) => {
  const patient = await signUpTestPatient(stack, {
    displayName: FICTIONAL_NAMES[language],
  });
  await verifyPatientEmail(patient, inbox);
  const [{client, name}] = demoClinics;
  const path = {externalId: patient.id};
  await putLink({
    client,
    path,
    body: {
      email: patient.email,
      birthYear: BIRTH_YEAR,
      progressEnabled: true,
      progressIntervalDays: 3,
    },
  });
  await putCoupon({
    client,
    path,
    body: {
      title: 'Thank you',
      discountYen: 500,
      userId: patient.id,
      validUntil: buildTokyoTime('00:00', 30),
    },
  });
  await openMyPage(phone, patient, t);
  await captureScreen('my-page', phone.getText(name));

  await getRow(phone, t('myPage.language')).click();
  await captureScreen('my-page-language', phone.getControl('radio', 'English'));
  await phone.getButton(t('common.close')).click();
  await phone.getButton(t('myPage.signOut.label')).click();
  await captureScreen(
    'my-page-sign-out',
    phone.getText(t('myPage.signOut.title')),
  );
  await phone.getButton(t('myPage.signOut.dismiss')).click();
  await phone.getButton(t('myPage.deletion.label')).click();
  await captureScreen(
    'my-page-deletion',
    phone.getText(t('myPage.deletion.title')),
  );
  await failRequests(phone.page, /\/me$/);
  await phone.getButton(t('myPage.deletion.confirm')).click();
  await captureScreen(
    'my-page-deletion-failed',
    phone.getButton(t('common.retry')),
  );
});

test('my page of a guest', async ({phone, t, captureScreen}) => {
  await phone.launchApp();
  await phone.getButton(t('auth.lookAround')).click();
  await phone.openTab(t('common.tabs.MyPage'));
  await captureScreen('my-page-guest', phone.getText(t('myPage.guestTitle')));
});

test('my page loading', async ({phone, stack, language, t, captureScreen}) => {
  const displayName = `${FICTIONAL_NAMES[language]} `.repeat(8);
  await stallRequests(phone.page, /\/links/);
  await openMyPage(phone, await signUpTestPatient(stack, {displayName}), t);
  await captureScreen(
    'my-page-loading',
    phone.getControl('progressbar', t('common.loading')),
  );
});

test('my page error and offline', async ({
  phone,
  patient,
  t,
  captureScreen,
}) => {
  await failRequests(phone.page, /\/links/);
  await openMyPage(phone, patient, t);
  await captureScreen('my-page-error', phone.getText(t('common.loadFailed')));
  await phone.page.context().setOffline(true);
  await captureScreen('my-page-offline', phone.getText(t('common.offline')));
});

test('verification', async ({phone, patient, t, captureScreen}) => {
  await openMyPage(phone, patient, t);
  await captureScreen(
    'my-page-unverified',
    phone.getText(t('myPage.links.emptyTitle')),
  );
  await phone.getButton(t('myPage.verify.notice')).click();
  await captureScreen('verify-email', phone.getField(t('auth.code')));
  await phone.getButton(t('myPage.verify.submit')).click();
  await captureScreen(
    'verify-email-invalid',
    phone.getText(t('auth.validation.code')),
  );
});

test('profile', async ({phone, patient, t, captureScreen}) => {
  await openMyPage(phone, patient, t);
  await getRow(phone, t('myPage.profile.title')).click();
  await captureScreen('profile', phone.getField(t('auth.name')));
  await phone.getField(t('auth.birthYear')).fill('1991');
  await phone.getButton(t('common.back')).click();
  await captureScreen(
    'profile-discard',
    phone.getText(t('common.discard.title')),
  );
  await phone.getButton(t('common.discard.keep')).click();
  await phone.getButton(t('myPage.profile.save')).click();
  await getRow(phone, t('myPage.profile.title')).click();
  await captureScreen(
    'profile-birth-year-locked',
    phone.getText(t('errors.codes.birth_year_locked')),
  );
});

test('password and e-mail change', async ({
  phone,
  patient,
  t,
  captureScreen,
}) => {
  const currentPassword = phone.getField(t('myPage.password.current'));
  await openMyPage(phone, patient, t);
  await getRow(phone, t('myPage.profile.title')).click();
  await getRow(phone, t('myPage.password.title')).click();
  await captureScreen('change-password', currentPassword);
  await currentPassword.fill('wrong-password');
  await phone.getField(t('auth.newPassword')).fill('new-password');
  await phone.getButton(t('myPage.password.submit')).click();
  await captureScreen(
    'change-password-invalid',
    phone.getText(t('errors.codes.wrong_password')),
  );
  await phone.getButton(t('common.back')).click();

  await getRow(phone, t('myPage.email.title')).click();
  await captureScreen('change-email', currentPassword);
  await phone.getField(t('myPage.email.newEmail')).fill('new@example.com');
  await currentPassword.fill(PASSWORD);
  await phone.getButton(t('auth.reset.sendCode')).click();
  await captureScreen('change-email-code', phone.getField(t('auth.code')));
});

test('privacy', async ({phone, patient, t, captureScreen}) => {
  await openMyPage(phone, patient, t);
  await getRow(phone, t('myPage.privacy.title')).click();
  await captureScreen('privacy', phone.getButton(t('myPage.export.submit')));
  await failRequests(phone.page, /\/me\/export/);
  await phone.getButton(t('myPage.export.submit')).click();
  await captureScreen(
    'privacy-export-failed',
    phone.getButton(t('common.retry')),
  );
});

test('deletion web page', async ({
  page,
  stack,
  patient,
  inbox,
  language,
  captureScreen,
}) => {
  const submitButton = page.getByRole('button');
  const lastField = page.getByRole('textbox').last();
  await page.goto(`${stack.apiUrl}/delete-account?lang=${language}`);
  await captureScreen('web-deletion', submitButton);
  await lastField.fill(patient.email);
  await submitButton.click();
  await captureScreen('web-deletion-code', submitButton);
  await lastField.fill(await inbox.waitForCode(patient.email, /deletion|削除/));
  await submitButton.click();
  await captureScreen('web-deletion-birth-year', page.getByRole('alert'));
  await lastField.fill(String(BIRTH_YEAR));
  await submitButton.click();
  await captureScreen('web-deletion-done', page.getByRole('heading'));
});
