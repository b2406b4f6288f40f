/** The fictional patient behind the test login. */
import path from 'node:path';
import {
  putLink,
  putRecord,
  signUp,
  type AuthResponse,
  type RecordPhotoWrite,
  type UserRead,
} from '../../../src/api/generated';
import {addDays, getToday, JAPAN_TIME_ZONE} from '../../../src/utils/dates';
import {runPython} from '../../stack/commands';
import {uploadArtwork} from '../artwork';
import {createApiClient, type ClinicAccount} from '../clinicAccount';
import {DEMO_REPORT_INTERVAL_DAYS, DEMO_REPORTS, DEMO_VISITS} from './history';
import type {DemoEnvironment} from './publishClinic';

export const DEMO_LOGIN = {
  email: 'hana@example.com',
  password: 'haribiyori-demo',
};

const DISPLAY_NAME = {en: 'Hana Yamada', ja: '山田 花'};
const VISIT_TIME = '18:00';
const REPORT_TIME = '21:00';

/** Returns undefined when an earlier run has created the account. */
export async function createDemoPatient({
  settings,
  language,
}: DemoEnvironment): Promise<AuthResponse | undefined> {
  const {data, status} = await signUp({
    client: createApiClient(settings.PUBLIC_URL),
    body: {
      ...DEMO_LOGIN,
      displayName: DISPLAY_NAME[language],
      birthYear: 1990,
      sex: 'f',
      healthDataConsent: true,
      locale: language,
    },
    validateStatus: responseStatus => [201, 409].includes(responseStatus),
  });
  return status === 201 ? data : undefined;
}

function buildPastTime(daysAgo: number, time: string): string {
  return `${addDays(getToday(JAPAN_TIME_ZONE), -daysAgo)}T${time}:00+09:00`;
}

export function uploadPosturePhotos(
  clinic: ClinicAccount,
): Promise<RecordPhotoWrite[]> {
  return Promise.all(
    (['before', 'after'] as const).map(async label => ({
      label,
      mediaId: await uploadArtwork(clinic, `records/posture-${label}`),
    })),
  );
}

async function seedBackdatedRows(
  {settings, language}: DemoEnvironment,
  {clinicId}: ClinicAccount,
  user: UserRead,
): Promise<void> {
  const history = {
    userId: user.id,
    clinicId,
    visits: DEMO_VISITS.map(({daysAgo, staffExternalId}) => ({
      start: buildPastTime(daysAgo, VISIT_TIME),
      staffExternalId,
      menuExternalId: 'menu-0',
    })),
    reports: DEMO_REPORTS.map(({daysAgo, comment, ...report}) => ({
      ...report,
      createdAt: buildPastTime(daysAgo, REPORT_TIME),
      comment: comment?.[language] ?? '',
    })),
  };
  await runPython(settings, [
    path.join(__dirname, 'seed_history.py'),
    JSON.stringify(history),
  ]);
}

/**
 * Gives a new account a verified e-mail, a link to `clinic` (the first of `DEMO_CLINICS`),
 * past visits with their records, and progress reports.
 */
export async function seedTreatmentHistory(
  environment: DemoEnvironment,
  clinic: ClinicAccount,
  user: UserRead,
): Promise<void> {
  const {language} = environment;
  const {client} = clinic;
  await seedBackdatedRows(environment, clinic, user);
  await putLink({
    client,
    path: {externalId: `chart-${user.id}`},
    body: {
      email: user.email,
      birthYear: user.birthYear,
      progressEnabled: true,
      progressIntervalDays: DEMO_REPORT_INTERVAL_DAYS,
    },
  });

  const photos = await uploadPosturePhotos(clinic);
  for (const {daysAgo, hasPhotos, isShared, ...visit} of DEMO_VISITS) {
    const date = buildPastTime(daysAgo, VISIT_TIME);
    await putRecord({
      client,
      path: {externalId: `record-${user.id}-${daysAgo}`},
      body: {
        ...visit,
        userId: user.id,
        date,
        methods: visit.methods.map(method => method[language]),
        points: visit.points.map(point => point[language]),
        notes: visit.notes[language],
        photos: hasPhotos ? photos : [],
        sharedAt: isShared ? date : null,
      },
    });
  }
}
