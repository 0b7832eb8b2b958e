import hmac

from radstand.settings import Settings


def compute_keyed_hash(settings: Settings, text: str) -> str:
    """Hash low-entropy text, such as a code or an address, so a database dump cannot reveal it."""
    # The derived key keeps these hashes distinct from JWT signatures.
    key = hmac.digest(settings.jwt_secret.get_secret_value().encode(), b"keyed-hash", "sha256")
    return hmac.digest(key, text.encode(), "sha256").hex()
