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
    ],
)
def test_invalid_setting_is_named(environment, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()
