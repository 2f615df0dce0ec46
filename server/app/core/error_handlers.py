import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from app.core.errors import (
    AppError,
    InvalidInputError,
    TooLargeError,
    UnavailableError,
    describe_validation_errors,
)

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (database_errors.OperationalError, database_errors.TimeoutError)


def create_error_response(error: AppError) -> JSONResponse:
    body = {"code": error.code, "message": error.message}
    return JSONResponse(body, error.status_code, error.headers)


def convert_to_app_error(error: Exception) -> AppError:
    if isinstance(error, AppError):
        return error
    if isinstance(error, RequestValidationError):
        return InvalidInputError(describe_validation_errors(error.errors()))
    if isinstance(error, DATABASE_OUTAGE_ERRORS):
        logger.error("Database request failed: %s", error)
        return UnavailableError("The database is unavailable; retry the request.")
    if not isinstance(error, HTTPException):
        return create_status_error(HTTPStatus.INTERNAL_SERVER_ERROR)
    if error.status_code == HTTPStatus.BAD_REQUEST:
        return InvalidInputError(error.detail)
    if error.status_code == TooLargeError.status_code:
        return TooLargeError()
    app_error = create_status_error(HTTPStatus(error.status_code))
    app_error.headers.update(error.headers or {})
    return app_error


def create_status_error(status: HTTPStatus) -> AppError:
    error = AppError(status.phrase, code=status.name.lower())
    error.status_code = status
    return error


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    return create_error_response(convert_to_app_error(error))


def add_error_handlers(app: FastAPI) -> None:
    expected_errors = (AppError, RequestValidationError, HTTPException, *DATABASE_OUTAGE_ERRORS)
    for error_type in (*expected_errors, Exception):
        app.add_exception_handler(error_type, handle_error)
