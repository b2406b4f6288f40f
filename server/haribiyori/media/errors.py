from haribiyori.errors import ApiError


class UnsupportedMediaTypeError(ApiError):
    status_code = 415
    code = "unsupported_media_type"
