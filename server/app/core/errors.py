from collections.abc import Iterable, Mapping
from typing import Any

MAX_REPORTED_FIELD_COUNT = 5


class AppError(Exception):
    """A refusal that the API sends as {code, message} and the CLI prints as one line."""

    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code
        self.headers: dict[str, str] = {}


class UnauthorizedError(AppError):
    status_code = 401
    code = "unauthorized"


class AccountDeletedError(UnauthorizedError):
    """The only error on which a device erases its local data."""

    code = "account_deleted"

    def __init__(self) -> None:
        super().__init__("The account has been deleted.")


class PaymentRequiredError(AppError):
    status_code = 402
    code = "subscription_required"


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"


class NotFoundError(AppError):
    status_code = 404
    code = "not_found"


class ConflictError(AppError):
    status_code = 409
    code = "conflict"


class GoneError(AppError):
    status_code = 410
    code = "gone"


class TooLargeError(AppError):
    status_code = 413
    code = "too_large"

    def __init__(
        self, message: str = "The request body exceeds the size limit.", *, code: str | None = None
    ) -> None:
        super().__init__(message, code=code)


class InvalidInputError(AppError):
    status_code = 422
    code = "invalid_input"


class QuotaExceededError(AppError):
    status_code = 429
    code = "quota_exceeded"


class UnavailableError(AppError):
    status_code = 503
    code = "unavailable"


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its rule, but never its value, which may be a patient note."""
    descriptions = []
    for error in list(errors)[:MAX_REPORTED_FIELD_COUNT]:
        path = ".".join(str(part) for part in error["loc"] if part != "body")
        rule = error["msg"].removeprefix("Value error, ")
        descriptions.append(f"{path}: {rule}" if path else rule)
    return "; ".join(descriptions).encode(errors="replace").decode()
