import {createQueryClient} from '../account/queryCache';
import {buildClinic} from '../testing/factories';
import {
  clinicKeys,
  MAX_VISITED_CLINIC_COUNT,
  recordClinicVisit,
} from './clinics';

let queryClient;

function visitClinic(id) {
  queryClient.setQueryData(clinicKeys.detail(id), buildClinic({id}));
  recordClinicVisit(queryClient, id);
}

function isClinicCached(id) {
  return queryClient.getQueryData(clinicKeys.detail(id)) !== undefined;
}

beforeEach(() => {
  queryClient = createQueryClient();
  for (let index = 0; index < MAX_VISITED_CLINIC_COUNT; index += 1) {
    visitClinic(`clinic-${index}`);
  }
});

it('evicts the least recently visited clinic at the limit', () => {
  visitClinic('new-clinic');

  expect(isClinicCached('clinic-0')).toBe(false);
});

it('keeps a clinic that was visited again', () => {
  visitClinic('clinic-0');

  visitClinic('new-clinic');

  expect(isClinicCached('clinic-0')).toBe(true);
});
