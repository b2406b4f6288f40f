from haribiyori.errors import ApiError


class CouponUnavailableError(ApiError):
    status_code = 409
    code = "coupon_unavailable"
