import {addDays} from '../utils/dates';
import {buildClinic, buildStaff, buildTokyoTime, TODAY} from './factories';

export function buildLink(overrides = {}) {
  return {
    id: 'link-1',
    clinicId: 'clinic-1',
    clinic: buildClinic(),
    linkedAt: buildTokyoTime('10:00', -1),
    progressEnabled: true,
    progressIntervalDays: 3,
    lastReportAt: null,
    nextReportDueAt: buildTokyoTime('10:00', 2),
    ...overrides,
  };
}

export function buildRecordPhoto(mediaId = 'photo-1') {
  const url = `http://localhost/media/${mediaId}`;
  return {
    mediaId,
    label: 'before',
    url,
    thumbnailUrl: `${url}?variant=thumbnail`,
  };
}

export function buildRecord({daysAgo = 1, ...overrides} = {}) {
  return {
    id: `record-${daysAgo}`,
    clinicId: 'clinic-1',
    clinic: buildClinic(),
    staffId: 'staff-1',
    staff: buildStaff(),
    menuId: 'menu-1',
    date: buildTokyoTime('10:00', -daysAgo),
    methods: ['Moxibustion'],
    points: ['GB21'],
    notes: 'Keep the shoulder warm.',
    photos: [],
    painBefore: 7,
    painAfter: 3,
    sharedAt: buildTokyoTime('12:00', -daysAgo),
    ...overrides,
  };
}

export function buildReport({daysAgo = 1, ...overrides} = {}) {
  return {
    id: `report-${daysAgo}`,
    clinicId: 'clinic-1',
    pain: 4,
    symptoms: [],
    comment: '',
    reportDate: addDays(TODAY, -daysAgo),
    createdAt: buildTokyoTime('00:00', -daysAgo),
    ...overrides,
  };
}
