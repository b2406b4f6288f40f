import pytest
from pydantic import ValidationError

from haribiyori.settings import Settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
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
