import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PYTHON} from '../dev/stack/commands';
import {getUser, logIn} from '../src/api/generated';
import {expect, test} from './support/fixtures';
import {createUniqueEmail, PASSWORD} from './support/patients';
import {VERIFICATION_SUBJECT} from './support/verification';

function readArchivedJson(archivePath: string, fileName: string) {
  const outputDirectory = test.info().outputPath('archive');
  execFileSync(PYTHON, [
    '-m',
    'zipfile',
    '--extract',
    archivePath,
    outputDirectory,
  ]);
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
}

test.beforeEach(async ({phone, patient}) => {
  await phone.launchSignedIn(patient);
  await phone.openTab('My page');
});

test('the mailed code verifies the e-mail', async ({phone, patient, inbox}) => {
  await phone.getButton(/^Verify your e-mail/).click();

  await phone
    .getField('6-digit code')
    .fill(await inbox.waitForCode(patient.email, VERIFICATION_SUBJECT));
  await phone.getButton('Verify').click();

  await expect(phone.getText('Your e-mail is verified')).toBeVisible();
  expect((await getUser({client: patient.client})).data.isVerified).toBe(true);
});

test('a verified new e-mail replaces the old one', async ({phone, inbox}) => {
  const newEmail = createUniqueEmail();
  await phone.getButton(/^Edit profile/).click();
  await phone.getButton(/^Change e-mail/).click();

  await phone.getField('New e-mail').fill(newEmail);
  await phone.getField('Current password').fill(PASSWORD);
  await phone.getButton('Send code').click();
  await phone
    .getField('6-digit code')
    .fill(await inbox.waitForCode(newEmail, VERIFICATION_SUBJECT));
  await phone.getButton('Verify').click();

  await expect(phone.getButton(/^Change e-mail/)).toContainText(newEmail);
});

test('a changed password signs in', async ({phone, patient}) => {
  await phone.getButton(/^Edit profile/).click();
  await phone.getButton('Change password').click();

  await phone.getField('Current password').fill(PASSWORD);
  await phone.getField('New password').fill('new-password');
  await phone.getButton('Save new password').click();

  await expect(phone.getText('Your password was changed')).toBeVisible();
  const body = {email: patient.email, password: 'new-password'};
  expect((await logIn({client: patient.client, body})).status).toBe(200);
});

test('the export delivers a ZIP archive with the booking', async ({
  phone,
  booking,
}) => {
  await phone.getButton('Privacy and my data').click();
  const download = phone.page.waitForEvent('download');

  await phone.getButton('Export my data').click();

  const archivePath = await (await download).path();
  expect(readArchivedJson(archivePath, 'booking.json')).toMatchObject([
    {id: booking.id},
  ]);
});
