"""Configuration, read from the environment."""

from functools import cache
from typing import Annotated, Literal

import limits
from pydantic import (
    AfterValidator,
    AnyUrl,
    BeforeValidator,
    Field,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

MIN_DISTINCT_SECRET_CHARACTERS = 10


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


def normalize_base_url(value: str) -> str:
    return str(HttpUrl(value)).rstrip("/")


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
LogLevel = Annotated[
    Literal["debug", "info", "warning", "error", "critical"],
    BeforeValidator(lambda value: value.strip().lower()),
]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        hide_input_in_errors=True, env_ignore_empty=True, str_strip_whitespace=True
    )

    # The URL of a Unix socket has no host.
    database_url: Annotated[
        PostgresDsn, UrlConstraints(allowed_schemes=["postgresql", "postgres"], host_required=False)
    ]
    redis_url: RedisDsn
    secret_key: SecretStr = Field(min_length=32)
    public_url: Annotated[str, AfterValidator(normalize_base_url)]
    smtp_url: Annotated[
        AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)
    ]
    media_store_url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["file", "s3"])]

    auth_rate_limit: RateLimit = "30/minute"
    message_rate_limit: RateLimit = "600/hour"
    upload_rate_limit: RateLimit = "120/hour"
    export_rate_limit: RateLimit = "5/hour"
    database_pool_size: int = Field(default=10, ge=1)
    mail_sender: str | None = None
    # obstore ignores this variable once it is given other client options.
    aws_allow_http: bool = False
    cors_origins: list[str] = []
    log_level: LogLevel = "info"

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, value: SecretStr) -> SecretStr:
        if len(set(value.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("SECRET_KEY is a placeholder; generate one: openssl rand -hex 32")
        return value

    @property
    def redis_prefix(self) -> str:
        """Prefix of Redis keys and channels, so that several databases can share one Redis."""
        return f"haribiyori{self.database_url.path or ''}"


def describe_invalid_settings(error: ValidationError) -> str:
    return "; ".join(f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors())


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        raise SettingsError(f"Invalid environment: {describe_invalid_settings(error)}") from error
