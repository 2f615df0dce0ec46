import asyncio
import hmac

from passlib.context import CryptContext

from app.core.settings import Settings

# The Argon2id parameters of the OWASP Password Storage Cheat Sheet.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no hash, passlib verifies a dummy one, so timing does not reveal unknown addresses."""
    return await asyncio.to_thread(password_context.verify, password, password_hash)


def compute_digest(settings: Settings, value: str) -> str:
    """A keyed digest, for a value that is compared later but must not be stored."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, value.encode(), "sha256").hex()
