import {failRequests, stallRequests, test as base} from './fixtures';

// A worker fixture of its own gives this file a database without the clinics of other files.
const test = base.extend({isIsolated: [true, {scope: 'worker', auto: true}]});

const SEARCH_URL = /\/clinics\?/;

test('results and filters', async ({
  phone,
  patient,
  demoClinics,
  context,
  t,
  captureScreen,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 35.648, longitude: 139.717});
  await phone.launchSignedIn(patient);
  await captureScreen('search', phone.getText(demoClinics[0].name));
  await phone.getControl('switch', t('search.nearMe')).click();
  await captureScreen('search-near-me', phone.getText(/\d km/));
  await phone.getButton(t('search.specialty')).click();
  await captureScreen(
    'search-specialty-sheet',
    phone.getText(t('search.anySpecialty')),
  );
  await phone.getControl('radio', t('clinic.specialties.sports')).click();
  await phone.getControl('checkbox', t('clinic.femalePractitioner')).click();
  await captureScreen('search-empty', phone.getText(t('search.emptyTitle')));
});

test('loading', async ({phone, patient, t, captureScreen}) => {
  await stallRequests(phone.page, SEARCH_URL);
  await phone.launchSignedIn(patient);
  await captureScreen(
    'search-loading',
    phone.getControl('progressbar', t('common.loading')),
  );
});

test('offline', async ({
  phone,
  patient,
  demoClinics,
  context,
  t,
  captureScreen,
}) => {
  await phone.launchSignedIn(patient);
  await phone.openClinic(demoClinics[0].name);
  await phone.getText(demoClinics[0].address).waitFor();
  await phone.getButton(t('common.back')).click();
  await context.setOffline(true);
  await phone.page.getByRole('searchbox').fill(demoClinics[1].name);
  await captureScreen('search-offline', phone.getText(t('search.visited')));
});

test('location denied', async ({
  phone,
  patient,
  demoClinics,
  t,
  captureScreen,
}) => {
  await phone.launchSignedIn(patient);
  await phone.getText(demoClinics[0].name).waitFor();
  await phone.getControl('switch', t('search.nearMe')).click();
  await captureScreen(
    'search-location-denied',
    phone.getText(t('search.location.denied')),
  );
});

test('read error', async ({phone, patient, t, captureScreen}) => {
  await failRequests(phone.page, SEARCH_URL);
  await phone.launchSignedIn(patient);
  await captureScreen('search-error', phone.getButton(t('common.tryAgain')));
});
