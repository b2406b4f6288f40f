import {uploadPosturePhotos} from '../dev/clinic/demo/patient';
import {
  createProgressReport,
  listClinicProgressReports,
} from '../src/api/generated';
import {expect, test} from './support/fixtures';
import {registerChart, writeRecord} from './support/treatment';
import {verifyPatientEmail} from './support/verification';

/** A thumbnail and a full-size file for each of the two posture photos. */
const PHOTO_FILE_COUNT = 4;

function countPhotoFiles({page}) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('files')).keys();
    return requests.filter(({url}) => url.includes('/records/')).length;
  });
}

function getLoadedPhotos(phone) {
  return phone.getButton(/^Photo (before|after) treatment$/).locator('img');
}

async function restartOffline(phone, stack) {
  await phone.page.route(`${stack.apiUrl}/**`, route => route.abort());
  await phone.launchApp();
}

test.beforeEach(async ({patient, clinic, inbox}) => {
  await registerChart(clinic, patient);
  await verifyPatientEmail(patient, inbox);
});

test('acceptance check 7: record sharing', async ({phone, patient, clinic}) => {
  await phone.launchSignedIn(patient);
  await phone.openTab('Records');
  await expect(phone.getText('No records yet')).toBeVisible();

  const record = await writeRecord(clinic, patient, {
    photos: await uploadPosturePhotos(clinic),
  });

  await expect(phone.getText('Pain 7 → 3')).toBeVisible();
  await expect(
    phone.getControl('img', /Before treatment: 7 on .* After treatment: 3 on/),
  ).toBeVisible();
  await phone.page.getByTestId(`chart-record-${record.id}`).click();
  await expect(getLoadedPhotos(phone)).toHaveCount(2);
});

test('acceptance check 8: unshared record', async ({
  phone,
  patient,
  clinic,
}) => {
  await writeRecord(clinic, patient);
  await writeRecord(clinic, patient, {
    daysAgo: 2,
    painBefore: 9,
    sharedAt: null,
  });
  await phone.launchSignedIn(patient);

  await phone.openTab('Records');

  await expect(phone.getText(/^Pain \d+ → \d+$/)).toHaveText(['Pain 7 → 3']);
});

test('acceptance check 9: progress limit', async ({phone, patient, clinic}) => {
  await createProgressReport({
    client: patient.client,
    body: {clinicId: clinic.clinicId, pain: 4},
  });
  await phone.launchSignedIn(patient);
  await phone.openTab('Records');

  await phone.getButton(/^Progress report sent/).click();

  await expect(phone.getText('Already sent today')).toBeVisible();
  await expect(phone.getButton('Send')).toBeDisabled();
});

test('a report whose response is lost counts as sent', async ({
  phone,
  page,
  patient,
  clinic,
}) => {
  await page.route(
    /\/progress-reports$/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await phone.launchSignedIn(patient);
  await phone.openTab('Records');
  await phone.getButton(/^Send a progress report/).click();
  await phone.getButton('0 No pain').click();

  await phone.getButton('Send').click();

  await expect(phone.getText('Thank you')).toBeVisible();
  const {data} = await listClinicProgressReports({client: clinic.client});
  expect(data.items).toMatchObject([{pain: 0}]);
});

test('a record that was never viewed opens offline with its photos', async ({
  phone,
  patient,
  clinic,
  stack,
}) => {
  await writeRecord(clinic, patient, {
    photos: await uploadPosturePhotos(clinic),
  });
  await phone.launchSignedIn(patient);
  await expect.poll(() => countPhotoFiles(phone)).toBe(PHOTO_FILE_COUNT);

  await restartOffline(phone, stack);
  await phone.openTab('Records');
  await phone.getButton(/Pain 7 → 3/).click();

  await expect(getLoadedPhotos(phone)).toHaveCount(2);
});

test('an unshared record and its photos are gone offline', async ({
  phone,
  patient,
  clinic,
  stack,
}) => {
  const photos = await uploadPosturePhotos(clinic);
  await writeRecord(clinic, patient, {photos});
  await phone.launchSignedIn(patient);
  await expect.poll(() => countPhotoFiles(phone)).toBe(PHOTO_FILE_COUNT);

  await writeRecord(clinic, patient, {photos, sharedAt: null});

  await expect.poll(() => countPhotoFiles(phone)).toBe(0);
  await restartOffline(phone, stack);
  await phone.openTab('Records');
  await expect(phone.getText('No records yet')).toBeVisible();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test("a record has the clinic's date", async ({phone, patient, clinic}) => {
    await writeRecord(clinic, patient, {date: '2027-03-10T01:00:00Z'});
    await phone.launchSignedIn(patient);

    await phone.openTab('Records');

    await expect(phone.getButton(/^Wed, Mar 10/)).toBeVisible();
  });
});
