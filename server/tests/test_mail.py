import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from tests.support.phone import get_error
from tests.support.smtp import run_smtp_server

EMAIL = "keeper@example.com"
UNAVAILABLE = (503, "mail_unavailable")


def request_code(app):
    return app.test_client().post("/auth/code", json={"email": EMAIL})


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield authority


def build_server_context(authority, hostname="127.0.0.1"):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(context)
    return context


@pytest.fixture(params=["STARTTLS", "implicit TLS"])
def request_code_over_tls(request, build_app):
    def request_code_with_context(context):
        use_ssl = request.param == "implicit TLS"
        options = {"ssl_context" if use_ssl else "tls_context": context}
        with run_smtp_server(**options) as mailbox:
            app = build_app(MAIL_PORT=mailbox.port, MAIL_USE_TLS=True, MAIL_USE_SSL=use_ssl)
            return request_code(app).status_code, len(mailbox.messages)

    return request_code_with_context


def test_trusted_certificate_is_accepted(request_code_over_tls, trusted_authority):
    assert request_code_over_tls(build_server_context(trusted_authority)) == (204, 1)


def test_untrusted_certificate_is_refused(request_code_over_tls):
    assert request_code_over_tls(build_server_context(trustme.CA())) == (503, 0)


def test_certificate_of_another_host_is_refused(request_code_over_tls, trusted_authority):
    context = build_server_context(trusted_authority, "other.example.com")

    assert request_code_over_tls(context) == (503, 0)


def test_server_without_starttls_gets_no_cleartext(build_app, mailbox):
    assert get_error(request_code(build_app(MAIL_USE_TLS=True))) == UNAVAILABLE
    assert mailbox.messages == []


# aiosmtpd warns about its own use of this attribute.
@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_credentials_are_sent(build_app, trusted_authority):
    logins = []

    def authenticate(server, session, envelope, mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    context = build_server_context(trusted_authority)
    with run_smtp_server(tls_context=context, authenticator=authenticate) as mailbox:
        credentials = {"MAIL_USERNAME": "user", "MAIL_PASSWORD": "password"}
        request_code(build_app(MAIL_PORT=mailbox.port, MAIL_USE_TLS=True, **credentials))

    assert logins == [(b"user", b"password")]


def test_unresponsive_server_times_out(build_app):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        app = build_app(MAIL_PORT=listener.getsockname()[1], MAIL_TIMEOUT_SECONDS=0.05)

        assert get_error(request_code(app)) == UNAVAILABLE


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("550 No such user", (422, "invalid_email")), ("451 Try later", UNAVAILABLE)],
)
def test_refused_recipient_is_reported(app, mailbox, reply, expected_error):
    mailbox.recipient_reply = reply

    assert get_error(request_code(app)) == expected_error


def test_failed_email_can_be_retried_at_once(app, mailbox):
    mailbox.recipient_reply = "451 Try later"
    request_code(app)
    mailbox.recipient_reply = "250 OK"

    assert request_code(app).status_code == 204


def test_failed_email_counts_against_the_client(build_app, mailbox):
    app = build_app(CODE_EMAILS_PER_CLIENT_PER_HOUR=1)
    mailbox.recipient_reply = "550 No such user"
    request_code(app)

    assert request_code(app).status_code == 429


def test_failed_resend_keeps_the_previous_code(clock, app, client, mailbox):
    request_code(app)
    clock.shift(60)
    mailbox.recipient_reply = "451 Try later"
    request_code(app)

    response = client.post("/auth/verify", json={"email": EMAIL, "code": mailbox.get_latest_code()})

    assert response.status_code == 200
