import pytest
from pydantic import ValidationError

from haribiyori.settings import Settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "postgresql+asyncpg://localhost/haribiyori"),
        ("SECRET_KEY", "changethis"),
        ("SECRET_KEY", "changeme" * 8),
        ("AUTH_RATE_LIMIT", "often"),
        ("MEDIA_STORE_URL", "/var/media"),
        ("PUBLIC_URL", "api.example.com"),
        ("SMTP_URL", "smtp://"),
        ("LOG_LEVEL", "verbose"),
    ],
)
def test_invalid_setting_is_named(environment, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(("value", "expected_level"), [(" Debug\r", "debug"), ("", "info")])
def test_log_level_is_normalized(environment, monkeypatch, value, expected_level):
    monkeypatch.setenv("LOG_LEVEL", value)

    assert Settings().log_level == expected_level


def test_database_url_may_name_unix_socket(environment, monkeypatch):
    database_url = "postgresql:///haribiyori?host=/run/postgresql"
    monkeypatch.setenv("DATABASE_URL", database_url)

    assert str(Settings().database_url) == database_url
