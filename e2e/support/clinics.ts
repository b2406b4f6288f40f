import {randomUUID} from 'node:crypto';
import {
  createClinicCredentials,
  openClinicAccount,
} from '../../dev/clinic/clinicAccount';
import {
  listClinicSlots,
  putMenu,
  putProfile,
  putSlots,
  putStaff,
  type ProfileWrite,
} from '../../src/api/generated';
import {addDays, getToday, JAPAN_TIME_ZONE} from '../../src/utils/dates';
import type {TestStack} from './TestStack';

export type TestClinic = Awaited<ReturnType<typeof publishTestClinic>>;

export function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export function buildTokyoTime(time: string, dayOffset = 1) {
  return `${addDays(getToday(JAPAN_TIME_ZONE), dayOffset)}T${time}:00+09:00`;
}

/** Publishes a clinic with one practitioner, one menu, and slots tomorrow at 10:00 and 15:00. */
export async function publishTestClinic(
  stack: TestStack,
  overrides: Partial<ProfileWrite> = {},
) {
  const profile: ProfileWrite = {
    name: createUniqueName('Clinic'),
    area: 'Ebisu, Tokyo',
    address: '2-4-1 Ebisu',
    lat: 35.6467,
    lng: 139.7101,
    specialties: ['treatment'],
    hasPrivateRoom: false,
    autoConfirm: true,
    ...overrides,
  };
  const account = openClinicAccount(
    stack.apiUrl,
    await createClinicCredentials(stack.settings, profile.name),
  );
  const {client} = account;
  await putProfile({client, body: profile});
  const menu = await putMenu({
    client,
    path: {externalId: 'menu-1'},
    body: {name: 'Shoulder care', minutes: 30, priceYen: 3300},
  });
  const staff = await putStaff({
    client,
    path: {externalId: 'staff-1'},
    body: {name: 'Test Practitioner', sex: 'f', years: 10},
  });
  const items = ['10:00', '15:00'].map(time => ({
    externalId: time,
    staffExternalId: 'staff-1',
    start: buildTokyoTime(time),
    minutes: 30,
  }));
  const slots = await putSlots({client, body: {items}});
  return {
    ...account,
    name: profile.name,
    menu: menu.data,
    staff: staff.data,
    slots: slots.data.items,
  };
}

export async function listSlotStates({client}: TestClinic) {
  return (await listClinicSlots({client})).data.items.map(slot => slot.state);
}
