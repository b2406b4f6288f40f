from haribiyori.errors import ApiError


class WrongPasswordError(ApiError):
    """A 400, because a 401 would tell the client that its access token is invalid."""

    status_code = 400
    code = "wrong_password"

    def __init__(self, field_name: str) -> None:
        message = f"{field_name} is not the current password"
        super().__init__(message, field_errors={field_name: message})


class BirthYearLockedError(ApiError):
    status_code = 400
    code = "birth_year_locked"

    def __init__(self) -> None:
        message = "birthYear can be changed only once"
        super().__init__(message, field_errors={"birthYear": message})
