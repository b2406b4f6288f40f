import type {
  BookingRead,
  ClinicRead,
  MenuRead,
  OpenSlot,
  StaffPreference,
  StaffRead,
} from '../../api/generated';

type SlotPickerParams = {
  clinicId: string;
  menuId?: string;
  staffId?: string;
  female?: boolean;
  date?: string;
  couponId?: string;
  /** The booking that the new time replaces. */
  replacedBooking?: BookingRead;
};

export type VisitChoice = {
  clinic: ClinicRead;
  menu: MenuRead;
  staff?: StaffRead;
  staffPreference: StaffPreference;
};

/** What the patient chose, exactly as it was shown. */
export type BookingChoice = VisitChoice & {
  slot: OpenSlot;
  couponId?: string;
  replacedBooking?: BookingRead;
};

export type BookingRoutes = {
  /** `female` and `date` are the search filters that carry over into the slot picker. */
  ClinicDetail: {
    clinicId: string;
    distanceMeters?: number;
    female?: boolean;
    date?: string;
  };
  StaffProfile: {clinicId: string; staffId: string};
  SlotPicker: SlotPickerParams;
  BookingConfirm: BookingChoice;
  BookingResult: {booking: BookingRead};
  BookingDetail: {bookingId: string};
};
