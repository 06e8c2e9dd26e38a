"""WSGI middleware that bounds the work of one process."""

from collections.abc import Iterable
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.exceptions import ServiceUnavailable

from hen_record import limits


class ConcurrencyLimiter:
    """Shares gunicorn's threads between sockets and HTTP requests.

    A socket occupies a thread until it closes, so sockets past their limit are refused and some
    threads always remain for HTTP. Requests past their limit wait with their bodies unread, which
    bounds memory. Requests that send e-mail have their own limit, so that a slow SMTP server does
    not delay the others.
    """

    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self.wsgi_app = wsgi_app
        self.socket_slots = BoundedSemaphore(limits.SOCKETS_PER_PROCESS)
        self.request_slots = BoundedSemaphore(limits.ACTIVE_REQUESTS_PER_PROCESS)
        self.email_slots = BoundedSemaphore(limits.EMAIL_REQUESTS_PER_PROCESS)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ["PATH_INFO"].startswith("/socket.io/"):
            return self.serve_socket(environ, start_response)
        sends_email = environ["PATH_INFO"] == "/auth/code"
        with self.email_slots if sends_email else self.request_slots:
            return self.wsgi_app(environ, start_response)

    def serve_socket(
        self, environ: WSGIEnvironment, start_response: StartResponse
    ) -> Iterable[bytes]:
        if not self.socket_slots.acquire(blocking=False):
            return ServiceUnavailable()(environ, start_response)
        try:
            return self.wsgi_app(environ, start_response)
        finally:
            self.socket_slots.release()
