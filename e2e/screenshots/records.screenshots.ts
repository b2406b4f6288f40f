import {DEMO_REPORTS} from '../../dev/clinic/demo/history';
import {
  seedTreatmentHistory,
  uploadPosturePhotos,
} from '../../dev/clinic/demo/patient';
import {putStaff} from '../../src/api/generated';
import {publishTestClinic} from '../support/clinics';
import {registerChart, writeRecord} from '../support/treatment';
import {verifyPatientEmail} from '../support/verification';
import {failRequests, stallRequests, test} from './fixtures';

const RECORDS_URL = /\/records\?/;
const SEND_REPORT_URL = /\/progress-reports$/;

async function openRecords(phone, patient, t) {
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.Records'));
}

test('records', async ({
  phone,
  context,
  patient,
  stack,
  demoClinics: [aoba],
  t,
  captureScreen,
}) => {
  await seedTreatmentHistory(stack, aoba, patient);
  await openRecords(phone, patient, t);
  await captureScreen('records', phone.getText('8 → 1'));
  await phone.getButton(/4 → 1/).click();
  await captureScreen(
    'record-detail',
    phone.getText(t('records.detail.notes')),
  );
  await phone.getButton(t('records.detail.photos.before')).click();
  await captureScreen('record-photo', phone.getButton(t('common.close')));
  await phone.getButton(t('common.close')).click();
  await context.setOffline(true);
  await captureScreen('record-offline', phone.getText(t('common.offline')));
  await phone.getButton(t('common.back')).click();
  await phone.getButton(/8 → 5/).scrollIntoViewIfNeeded();
  await captureScreen('records-offline', phone.getText(t('common.offline')));
});

test('progress report', async ({
  phone,
  page,
  context,
  patient,
  stack,
  demoClinics: [aoba],
  t,
  captureScreen,
}) => {
  const question = phone.getText(t('progress.question'));
  const sendButton = phone.getButton(t('progress.send'));
  await seedTreatmentHistory(stack, aoba, patient);
  await openRecords(phone, patient, t);
  await phone.getButton(new RegExp(t('progress.statuses.due'))).click();
  await sendButton.click();
  await captureScreen(
    'progress-invalid',
    phone.getText(t('progress.painRequired')),
  );
  await page.getByRole('slider').click({position: {x: 70, y: 22}});
  await phone.getControl('checkbox', t('progress.symptoms.stiffness')).click();
  await phone
    .getField(t('progress.comment'))
    .fill(DEMO_REPORTS.at(-1).comment[stack.language]);
  await question.click();
  await captureScreen('progress', question);
  await context.setOffline(true);
  await captureScreen('progress-offline', phone.getText(t('common.offline')));
  await context.setOffline(false);
  await failRequests(page, SEND_REPORT_URL);
  await sendButton.click();
  await captureScreen('progress-failed', phone.getButton(t('common.retry')));
  await stallRequests(page, SEND_REPORT_URL);
  await sendButton.click();
  await captureScreen('progress-sending', page.getByRole('progressbar'));
  await page.unroute(SEND_REPORT_URL);
  await captureScreen(
    'progress-sent',
    phone.getText(t('progress.alreadySent')),
  );
});

test('long names and missing photos', async ({
  phone,
  page,
  patient,
  stack,
  inbox,
  t,
  captureScreen,
}) => {
  const staffName = '副院長兼美容鍼灸主任 見本小路 さくら子';
  const clinic = await publishTestClinic(stack, {
    name: '医療法人社団見本会 東洋医学総合はりきゅうマッサージ治療院 中央駅西口駅前分院',
  });
  await putStaff({
    client: clinic.client,
    path: {externalId: 'staff-1'},
    body: {name: staffName, sex: 'f', years: 10},
  });
  await verifyPatientEmail(patient, inbox);
  await registerChart(clinic, patient);
  await registerChart(await publishTestClinic(stack), patient, {
    progressEnabled: false,
  });
  await writeRecord(clinic, patient, {
    methods: ['低周波鍼通電療法（パルス）と温灸器による全身の調整', '鍼'],
    points: ['肩井', '風池', '天柱', '合谷', '足三里', '三陰交', '太衝'],
    photos: await uploadPosturePhotos(clinic),
    painBefore: 10,
    painAfter: 10,
  });
  await failRequests(page, /\/media\//);
  await failRequests(page, /\/progress-reports\?/);
  await openRecords(phone, patient, t);
  await captureScreen('records-long', phone.getText(t('records.treatments')));
  await phone.getButton(new RegExp(staffName)).click();
  await captureScreen(
    'record-long-missing-photos',
    page.getByLabel(t('common.photoUnavailable')),
  );
  await phone.getButton(t('common.back')).click();
  await phone.getButton(new RegExp(t('progress.statuses.notDue'))).click();
  await captureScreen('progress-long', phone.getText(t('progress.question')));
  const historyError = phone.getText(t('progress.historyFailed'));
  await historyError.scrollIntoViewIfNeeded();
  await captureScreen('progress-history-error', historyError);
});

test('first record', async ({
  phone,
  patient,
  inbox,
  demoClinics: [aoba],
  t,
  captureScreen,
}) => {
  await openRecords(phone, patient, t);
  await captureScreen(
    'records-unverified',
    phone.getText(t('records.empty.title')),
  );
  await verifyPatientEmail(patient, inbox);
  await registerChart(aoba, patient);
  await openRecords(phone, patient, t);
  await captureScreen(
    'records-linked',
    phone.getText(t('records.empty.linked')),
  );
  await phone.getButton(new RegExp(t('progress.statuses.notDue'))).click();
  await registerChart(aoba, patient, {progressEnabled: false});
  await captureScreen('progress-off', phone.getText(t('progress.offTitle')));
  await phone.getButton(t('common.back')).click();

  const [photo] = await uploadPosturePhotos(aoba);
  const record = {
    staffExternalId: 'staff-01',
    painAfter: null,
    photos: [photo],
  };
  await writeRecord(aoba, patient, record);
  await captureScreen(
    'records-1-point',
    phone.getText(t('records.treatments')),
  );
  await phone.getButton(new RegExp(aoba.staff[0].name)).click();
  await captureScreen(
    'record-partial',
    phone.getText(t('records.detail.noPhoto')),
  );
  await writeRecord(aoba, patient, {...record, sharedAt: null});
  await captureScreen(
    'record-unshared',
    phone.getText(t('records.detail.unsharedTitle')),
  );
});

test('200 records at two clinics', async ({
  phone,
  patient,
  inbox,
  demoClinics: [aoba, , stride],
  t,
  captureScreen,
}) => {
  await verifyPatientEmail(patient, inbox);
  await registerChart(aoba, patient, {progressEnabled: false});
  await registerChart(stride, patient, {progressEnabled: false});
  for (let index = 0; index < 200; index++) {
    const painBefore = Math.round(
      4 + index / 50 + Math.sin(index / 14) + Math.sin(index * 2),
    );
    await writeRecord(stride, patient, {
      daysAgo: 1 + index * 4,
      staffExternalId: 'staff-06',
      painBefore,
      painAfter: Math.max(0, painBefore - 2 - (index % 3)),
    });
  }
  await openRecords(phone, patient, t);
  await captureScreen(
    'records-23-visits',
    phone.getText(t('records.treatments')),
  );
  await phone.getButton(t('records.chart.periods.quarter')).click();
  await phone.getControl('radio', t('records.chart.periods.all')).click();
  await captureScreen(
    'records-200-visits',
    phone.getText(t('records.chart.visitCount', {count: 200})),
  );
});

test('records without data', async ({
  phone,
  page,
  patient,
  t,
  captureScreen,
}) => {
  await stallRequests(page, RECORDS_URL);
  await openRecords(phone, patient, t);
  await captureScreen('records-loading', page.getByRole('progressbar'));
  await failRequests(page, RECORDS_URL);
  await openRecords(phone, patient, t);
  await captureScreen('records-error', phone.getText(t('common.loadFailed')));
});

test('records as a guest', async ({phone, t, captureScreen}) => {
  await phone.launchApp();
  await phone.getButton(t('auth.lookAround')).click();
  await phone.openTab(t('common.tabs.Records'));
  await captureScreen('records-guest', phone.getText(t('records.guestTitle')));
});
