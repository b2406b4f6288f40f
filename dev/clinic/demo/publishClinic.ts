import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  putMenu,
  putProfile,
  putSlots,
  putStaff,
  type Locale,
} from '../../../src/api/generated';
import type {ServerSettings} from '../../stack/settings';
import {uploadArtwork} from '../artwork';
import {
  createClinicCredentials,
  openClinicAccount,
  type ClinicAccount,
} from '../clinicAccount';
import type {DemoClinic} from './clinics';
import {DEMO_MENUS} from './menus';
import {buildOpeningHours, buildSlots} from './schedule';
import {DEMO_STAFF} from './staff';

export type DemoEnvironment = {
  settings: ServerSettings;
  dataDirectory: string;
  language: Locale;
};

/** Returns the value that an earlier run stored under `name`, or creates and stores it. */
async function loadOrCreate<Value>(
  {dataDirectory}: DemoEnvironment,
  name: string,
  createValue: () => Promise<Value>,
): Promise<Value> {
  const file = path.join(dataDirectory, `${encodeURIComponent(name)}.json`);
  if (!existsSync(file)) {
    writeFileSync(file, JSON.stringify(await createValue()));
  }
  return JSON.parse(readFileSync(file, 'utf8'));
}

/** Creates or updates the clinic, and tops its slots up to 14 days. */
export async function publishDemoClinic(
  environment: DemoEnvironment,
  clinic: DemoClinic,
): Promise<ClinicAccount> {
  const {settings, language} = environment;
  const credentials = await loadOrCreate(environment, clinic.key, () =>
    createClinicCredentials(settings, clinic.name[language]),
  );
  const account = openClinicAccount(settings.PUBLIC_URL, credentials);
  const {client} = account;
  const getMediaId = (artwork: string) =>
    loadOrCreate(environment, `${clinic.key}/${artwork}`, () =>
      uploadArtwork(account, artwork),
    );

  await putProfile({
    client,
    body: {
      name: clinic.name[language],
      area: clinic.area[language],
      address: clinic.address[language],
      ...clinic.position,
      specialties: clinic.specialties,
      hasPrivateRoom: clinic.hasPrivateRoom,
      autoConfirm: clinic.autoConfirm,
      openingHours: buildOpeningHours(clinic),
      keywords: [clinic.name, clinic.address].flatMap(text =>
        Object.values(text),
      ),
      photoIds: await Promise.all(
        clinic.photos.map(photo => getMediaId(`clinics/${photo}`)),
      ),
    },
  });
  for (const [index, menu] of clinic.specialties
    .flatMap(specialty => DEMO_MENUS[specialty])
    .entries()) {
    await putMenu({
      client,
      path: {externalId: `menu-${index}`},
      body: {...menu, name: menu.name[language]},
    });
  }
  for (const externalId of clinic.staff) {
    const staff = DEMO_STAFF[externalId];
    await putStaff({
      client,
      path: {externalId},
      body: {
        ...staff,
        name: staff.name[language],
        specialties: staff.specialties.map(specialty => specialty[language]),
        bio: staff.bio[language],
        photoId: await getMediaId(`staff/${externalId}`),
      },
    });
  }
  await putSlots({client, body: {items: buildSlots(clinic)}});
  return account;
}
