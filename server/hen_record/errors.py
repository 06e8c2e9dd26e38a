"""The one error shape, `{ code, message }`, and the handlers that produce it."""

import traceback
from http import HTTPStatus
from typing import Literal

from flask import Flask, Response, current_app, jsonify
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

ErrorCode = Literal[
    "code_expired",
    "database_unavailable",
    "internal_error",
    "invalid_email",
    "invalid_photo",
    "invalid_request",
    "mail_unavailable",
    "method_not_allowed",
    "not_found",
    "photo_quota_exceeded",
    "rate_limited",
    "too_large",
    "too_many_attempts",
    "unauthorized",
    "wrong_code",
]

HTTP_ERROR_CODES: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "too_large",
}


class ErrorBody(BaseModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """A refusal that is sent to the client as an `ErrorBody`."""

    def __init__(
        self, status: int, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorBody(code=code, message=message)
        self.headers = headers or {}

    def build_response(self) -> Response:
        response = jsonify(self.body.model_dump())
        response.status_code = self.status
        response.headers.update(self.headers)
        return response


def log_exception(error: BaseException) -> None:
    """Log the type and stack of `error`, but not its message, which can quote request data."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    cause = f" (caused by {type(error.__cause__).__name__})" if error.__cause__ else ""
    current_app.logger.error("%s%s\n%s", type(error).__name__, cause, stack)


def handle_validation_error(error: ValidationError) -> Response:
    first_error = error.errors(include_input=False)[0]
    location = ".".join(str(part) for part in first_error["loc"]) or "JSON body"
    return ApiError(422, "invalid_request", f"{location}: {first_error['msg']}").build_response()


def handle_http_error(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.BAD_REQUEST
    code = HTTP_ERROR_CODES.get(status, "invalid_request")
    headers = {name: value for name, value in error.get_headers() if name != "Content-Type"}
    return ApiError(status, code, error.description or error.name, headers).build_response()


def handle_database_outage(error: Exception) -> Response:
    log_exception(error)
    message = "Backup is not available just now. Please try again in a little while."
    return ApiError(503, "database_unavailable", message).build_response()


def handle_unexpected_error(error: Exception) -> Response:
    log_exception(error)
    message = "Something went wrong on our side. Please try again in a little while."
    return ApiError(500, "internal_error", message).build_response()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.build_response)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)
