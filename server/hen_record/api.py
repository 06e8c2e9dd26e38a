"""The HTTP interface: routes and error handling, independent of settings."""

from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask_openapi import Info, OpenAPI

from hen_record import limits
from hen_record.errors import ErrorBody, handle_validation_error, register_error_handlers
from hen_record.routes import account, auth, health, media, sync


class DepthSafeJsonProvider(DefaultJSONProvider):
    """Reports excessive nesting as malformed JSON, which Flask treats as a client error."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON nesting exceeds the recursion limit") from error


def forbid_caching(response: Response) -> Response:
    """Keep tokens, records and photos out of the HTTP caches of phones and proxies."""
    response.cache_control.no_store = True
    return response


def create_api() -> OpenAPI:
    app = OpenAPI(
        "hen_record",
        info=Info(title="Backyard Hen Record backup API", version="1.0.0"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_model=ErrorBody,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    # The newest version that openapi-typescript, which generates the app's types, reads.
    app.openapi_version = "3.1.0"
    app.json = DepthSafeJsonProvider(app)
    app.config.update(MAX_CONTENT_LENGTH=limits.JSON_BODY_BYTES, PROVIDE_AUTOMATIC_OPTIONS=False)
    app.after_request(forbid_caching)
    register_error_handlers(app)
    for resource in (auth, sync, media, account, health):
        app.register_api(resource.blueprint)
    return app
