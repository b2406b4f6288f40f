import {
  putLink,
  putRecord,
  type LinkWrite,
  type RecordWrite,
} from '../../src/api/generated';
import type {ClinicAccount} from '../../dev/clinic/clinicAccount';
import {buildTokyoTime} from './clinics';
import type {TestPatient} from './patients';

export async function registerChart(
  {client}: ClinicAccount,
  {id, email, birthYear}: TestPatient,
  overrides: Partial<LinkWrite> = {},
) {
  await putLink({
    client,
    path: {externalId: `chart-${id}`},
    body: {email, birthYear, progressEnabled: true, ...overrides},
  });
}

/** Writes, or replaces, the shared record of a treatment `daysAgo` with pain 7 → 3. */
export async function writeRecord(
  {client}: ClinicAccount,
  patient: TestPatient,
  {daysAgo = 1, ...overrides}: Partial<RecordWrite> & {daysAgo?: number} = {},
) {
  const date = buildTokyoTime('10:00', -daysAgo);
  const {data} = await putRecord({
    client,
    path: {externalId: `record-${patient.id}-${daysAgo}`},
    body: {
      userId: patient.id,
      staffExternalId: 'staff-1',
      date,
      painBefore: 7,
      painAfter: 3,
      sharedAt: date,
      ...overrides,
    },
  });
  return data;
}
