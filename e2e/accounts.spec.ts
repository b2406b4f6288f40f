import {expect, test} from './support/fixtures';
import {BIRTH_YEAR, createUniqueEmail, PASSWORD} from './support/patients';

test('acceptance check 1: sign-up', async ({phone}) => {
  await phone.launchApp();

  await phone.getButton('Create an account').click();
  await phone.getField('E-mail').fill(createUniqueEmail());
  await phone.getField('Password').fill(PASSWORD);
  await phone.getField('Name').fill('Test Patient');
  await phone.getField('Birth year').fill('１９５８');
  await phone.getControl('radio', 'Female').click();
  await phone.getControl('checkbox', /health data/).click();
  await phone.getButton('Sign up').click();

  await phone.openTab('Bookings');
  await expect(phone.getText('No upcoming bookings')).toBeVisible();
  await phone.openTab('Records');
  await expect(phone.getText('No records yet')).toBeVisible();
  await phone.openTab('Chat');
  await expect(phone.getText('No conversations yet')).toBeVisible();
});

test('a reset code from the worker and SMTP sets a new password', async ({
  phone,
  patient,
  inbox,
}) => {
  await phone.launchApp();
  await phone.getField('E-mail').fill(patient.email);

  await phone.getButton('Forgot password?').click();
  await phone.getButton('Send code').click();
  await phone
    .getField('6-digit code')
    .fill(await inbox.waitForCode(patient.email, /Reset/));
  await phone.getField('New password').fill('new-password');
  await phone.getButton('Set new password').click();
  await phone.getField('Birth year').fill(String(BIRTH_YEAR));
  await phone.getButton('Set new password').click();

  await expect(phone.getControl('heading', 'Find a clinic')).toBeVisible();
});
