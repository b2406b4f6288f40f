from haribiyori.errors import ApiError


class WaitlistLimitExceededError(ApiError):
    status_code = 409
    code = "waitlist_limit_exceeded"
