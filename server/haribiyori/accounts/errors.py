from haribiyori.errors import ApiError


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"

    def __init__(self) -> None:
        super().__init__("An account with this email exists")


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email or password is incorrect")


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"

    def __init__(self, field_name: str) -> None:
        message = f"{field_name} is incorrect, expired or already used"
        super().__init__(message, field_errors={field_name: message})


class BirthYearRequiredError(ApiError):
    status_code = 400
    code = "birth_year_required"

    def __init__(self) -> None:
        message = "birthYear must match the account, because its email is not verified"
        super().__init__(message, field_errors={"birthYear": message})
