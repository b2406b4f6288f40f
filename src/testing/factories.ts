import {addDays, getToday, JAPAN_TIME_ZONE} from '../utils/dates';

export const TODAY = getToday(JAPAN_TIME_ZONE);

export function buildTokyoTime(time, dayOffset = 1) {
  return `${addDays(TODAY, dayOffset)}T${time}:00+09:00`;
}

export function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    email: 'patient@example.com',
    pendingEmail: null,
    isVerified: true,
    displayName: 'Test Patient',
    birthYear: 1990,
    canChangeBirthYear: true,
    sex: 'f',
    locale: 'en',
    consentVersion: '2027-01',
    consentedAt: '2027-01-01T00:00:00Z',
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildCredentials(overrides = {}) {
  return {
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    user: buildUser(),
    ...overrides,
  };
}

export function buildMenu(overrides = {}) {
  return {
    id: 'menu-1',
    name: 'Shoulder care',
    minutes: 30,
    priceYen: 3300,
    ...overrides,
  };
}

export function buildStaff(overrides = {}) {
  return {
    id: 'staff-1',
    clinicId: 'clinic-1',
    name: 'Test Practitioner',
    sex: 'f',
    years: 10,
    specialties: ['Headaches'],
    bio: 'Uses fine needles.',
    photoUrl: null,
    thumbnailUrl: null,
    ...overrides,
  };
}

export function buildClinic(overrides = {}) {
  return {
    id: 'clinic-1',
    name: 'Test Clinic',
    area: 'Ebisu',
    address: '2-4-1 Ebisu',
    lat: 35.6467,
    lng: 139.7101,
    timeZone: JAPAN_TIME_ZONE,
    thumbnailUrl: null,
    specialties: ['treatment'],
    hasPrivateRoom: false,
    hasFemaleStaff: true,
    autoConfirm: true,
    openingHours: null,
    photos: [],
    menus: [buildMenu()],
    staff: [buildStaff()],
    ...overrides,
  };
}

export function buildClinicCard(overrides = {}) {
  return {
    ...buildClinic(),
    minPriceYen: 3300,
    nextSlotStart: buildTokyoTime('10:00'),
    distanceMeters: null,
    ...overrides,
  };
}

export function buildSlot(time, dayOffset = 1) {
  return {
    id: `slot-${dayOffset}-${time}`,
    staffId: 'staff-1',
    start: buildTokyoTime(time, dayOffset),
  };
}

export function buildSlotPage(items) {
  return {items, nextCursor: null, today: TODAY};
}

export function buildBooking(overrides = {}) {
  return {
    id: 'booking-1',
    visitId: 'visit-1',
    clinicId: 'clinic-1',
    clinic: buildClinic(),
    staffId: 'staff-1',
    staff: buildStaff(),
    staffPreference: 'named',
    slotId: 'slot-1-10:00',
    start: buildTokyoTime('10:00'),
    end: buildTokyoTime('10:30'),
    menuId: 'menu-1',
    menuName: 'Shoulder care',
    minutes: 30,
    priceYen: 3300,
    couponId: null,
    couponTitle: null,
    discountYen: 0,
    totalYen: 3300,
    note: '',
    status: 'confirmed',
    cancelReason: null,
    questionnaireSentAt: null,
    ...overrides,
  };
}
