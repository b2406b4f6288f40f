import hashlib
import hmac

from haribiyori.settings import get_settings


def hash_token(token: str) -> str:
    """Hash a random, high-entropy `token` for storage."""
    return hashlib.sha256(token.encode()).hexdigest()


def compute_keyed_hash(*parts: object) -> str:
    """Hash guessable `parts` with SECRET_KEY, so that a database dump cannot reveal them."""
    secret_key = get_settings().secret_key.get_secret_value()
    message = ":".join(str(part) for part in parts)
    return hmac.new(secret_key.encode(), message.encode(), "sha256").hexdigest()
