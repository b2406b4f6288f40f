from haribiyori.errors import ApiError


class StaffHasBookingsError(ApiError):
    status_code = 409
    code = "staff_has_bookings"
