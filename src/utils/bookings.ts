import type {
  BookingRead,
  StaffPreference,
  StaffSummary,
} from '../api/generated';
import {i18n} from '../i18n';

export function isActiveBooking({status}: BookingRead): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function canModifyBooking(booking: BookingRead, now: number): boolean {
  return isActiveBooking(booking) && now < Date.parse(booking.start);
}

/** Opens the picker with the clinic, menu and practitioner choice of `booking`. */
export function buildPickerParams(booking: BookingRead) {
  const {clinicId, menuId, staff, staffPreference} = booking;
  return {
    clinicId,
    menuId,
    staffId: staffPreference === 'named' ? staff?.id : undefined,
    female: staffPreference === 'female',
  };
}

export function getStaffPreference(choice: {
  staff?: StaffSummary | null;
  female: boolean;
}): StaffPreference {
  if (choice.staff) {
    return 'named';
  }
  return choice.female ? 'female' : 'any';
}

export function formatBookingResult({status}: BookingRead): string {
  return i18n.t(
    status === 'confirmed'
      ? 'booking.result.confirmed'
      : 'booking.result.requested',
  );
}

/** Names the practitioner only when the patient chose one: the clinic may reassign the others. */
export function formatPractitioner(choice: {
  staff?: StaffSummary | null;
  staffPreference: StaffPreference;
}): string {
  if (choice.staffPreference === 'named' && choice.staff) {
    return choice.staff.name;
  }
  return i18n.t(
    choice.staffPreference === 'female'
      ? 'booking.anyFemalePractitioner'
      : 'booking.anyPractitioner',
  );
}
