from haribiyori.errors import ApiError


class ProgressDisabledError(ApiError):
    status_code = 409
    code = "progress_disabled"


class ProgressAlreadySentError(ApiError):
    status_code = 409
    code = "progress_already_sent"
