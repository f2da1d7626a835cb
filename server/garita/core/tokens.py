import hashlib
import secrets

TOKEN_LENGTH = 20


def generate_token() -> str:
    """Return the content of a QR code. Digits survive a reader that has the wrong keyboard layout.

    With 10^20 values a collision is negligible, so passes and residents draw tokens without a lookup.
    """
    return str(secrets.randbelow(10**TOKEN_LENGTH)).zfill(TOKEN_LENGTH)


def hash_token(token: str) -> str:
    """Return the hexadecimal SHA-256 digest that devices cache in place of `token`."""
    return hashlib.sha256(token.encode()).hexdigest()
