from haribiyori.errors import ApiError


class SlotTooSoonError(ApiError):
    status_code = 409
    code = "slot_too_soon"


class MenuUnavailableError(ApiError):
    status_code = 409
    code = "menu_unavailable"


class PriceChangedError(ApiError):
    status_code = 409
    code = "price_changed"


class BookingOverlapError(ApiError):
    status_code = 409
    code = "booking_overlap"


class BookingLimitExceededError(ApiError):
    status_code = 409
    code = "booking_limit_exceeded"


class BookingStartedError(ApiError):
    status_code = 409
    code = "booking_started"


class BookingNotStartedError(ApiError):
    status_code = 409
    code = "booking_not_started"


class BookingStatusConflictError(ApiError):
    status_code = 409
    code = "booking_status_conflict"


class IdempotencyKeyReusedError(ApiError):
    status_code = 409
    code = "idempotency_key_reused"
