"""Sign-in by a code sent to an e-mail address."""

import hmac
import re
import secrets
import string
import unicodedata
from ipaddress import IPv6Address, IPv6Network
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from flask import current_app
from sqlalchemy import delete

from hen_record import clock, limits, rate_limits
from hen_record.accounts import get_or_create_user
from hen_record.errors import ApiError, log_exception
from hen_record.extensions import db
from hen_record.mailer import is_permanent_recipient_refusal, send_code_email
from hen_record.models import SignInCode, SignInEvent
from hen_record.rate_limits import EventKind

MAX_EMAIL_LENGTH = 254


class InvalidEmailError(ApiError):
    def __init__(self) -> None:
        message = "That e-mail address does not look right. Please check it and try again."
        super().__init__(422, "invalid_email", message)


def normalise_email(typed_email: str) -> str:
    """Return the address trimmed, in lower case and in ASCII."""
    email = typed_email.strip().lower()
    # The validator's running time grows faster than its input.
    if len(email) > MAX_EMAIL_LENGTH:
        raise InvalidEmailError
    try:
        # test_environment skips the DNS lookup and admits .test. The SMTP server decides delivery.
        address = validate_email(email, allow_smtputf8=False, test_environment=True)
    except EmailNotValidError as error:
        raise InvalidEmailError from error
    return f"{address.local_part}@{address.ascii_domain}"


def normalise_code(typed_code: str) -> str:
    """Return the code's digits without spaces or hyphens."""
    code = re.sub(r"[\s-]", "", typed_code)
    if len(code) != limits.CODE_DIGITS or not code.isdecimal():
        raise ApiError(401, "wrong_code", "The code has six digits. Please check it and try again.")
    return "".join(str(unicodedata.decimal(digit)) for digit in code)


def normalise_client_address(client_address: str) -> str:
    """Reduce an IPv6 address to its /64 network, which is what one subscriber holds."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def compute_digest(*parts: str) -> bytes:
    """Return the HMAC that is stored in place of a code or an address."""
    secret = current_app.config["JWT_SECRET_KEY"]
    return hmac.digest(secret.encode(), "\n".join(parts).encode(), "sha256")


def issue_code(email: str, client_address: str) -> None:
    """Send a new code to `email`. It replaces the previous code only once it has been sent."""
    email_digest = compute_digest("email", email)
    client_digest = compute_digest("client", normalise_client_address(client_address))
    event_id = rate_limits.reserve_email(email_digest, client_digest)
    # Release the locks and the connection before the SMTP exchange.
    db.session.commit()

    code = "".join(secrets.choice(string.digits) for _ in range(limits.CODE_DIGITS))
    try:
        send_code_email(email, code)
    except OSError as error:
        log_exception(error)
        rate_limits.mark_email_failed(event_id)
        db.session.commit()
        if is_permanent_recipient_refusal(error):
            raise InvalidEmailError from error
        message = "The code could not be sent just now. Please try again in a little while."
        raise ApiError(503, "mail_unavailable", message) from error

    rate_limits.lock_digest(email_digest)
    db.session.execute(delete(SignInCode).where(SignInCode.email_digest == email_digest))
    db.session.add(
        SignInCode(
            email_digest=email_digest,
            code_digest=compute_digest("code", email, code),
            expires_at=clock.get_current_time() + limits.CODE_LIFETIME,
            wrong_attempt_count=0,
        )
    )
    db.session.commit()


def redeem_code(email: str, code: str) -> UUID:
    """Consume the live code of `email` and return its user's id, creating the user if needed."""
    email_digest = compute_digest("email", email)
    rate_limits.lock_digest(email_digest)
    stored_code = get_redeemable_code(email_digest)

    if not hmac.compare_digest(stored_code.code_digest, compute_digest("code", email, code)):
        stored_code.wrong_attempt_count += 1
        rate_limits.add_event(EventKind.WRONG_CODE, email_digest)
        db.session.commit()
        raise ApiError(401, "wrong_code", "That code does not match. Please check the e-mail.")

    db.session.delete(stored_code)
    user_id = get_or_create_user(email).id
    db.session.commit()
    return user_id


def get_redeemable_code(email_digest: bytes) -> SignInCode:
    """Return the address's code, or raise a 401 that says why no attempt is allowed."""
    if lockout_seconds := rate_limits.get_lockout_seconds(email_digest):
        wait = rate_limits.format_wait(lockout_seconds)
        message = f"Several codes have not matched. You can try again in {wait}."
        raise ApiError(401, "too_many_attempts", message)

    stored_code = db.session.get(SignInCode, email_digest, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= clock.get_current_time():
        raise ApiError(401, "code_expired", "That code has expired. Please ask for a new one.")
    if stored_code.wrong_attempt_count >= limits.WRONG_ATTEMPTS_PER_CODE:
        message = "That code has been tried too many times. Please ask for a new one."
        raise ApiError(401, "too_many_attempts", message)
    return stored_code


def delete_sign_in_rows(email: str) -> None:
    email_digest = compute_digest("email", email)
    db.session.execute(delete(SignInCode).where(SignInCode.email_digest == email_digest))
    db.session.execute(delete(SignInEvent).where(SignInEvent.email_digest == email_digest))


def delete_expired_rows() -> None:
    """Delete expired codes, and events older than the longest rate-limit window."""
    now = clock.get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(delete(SignInEvent).where(SignInEvent.occurred_at <= now - rate_limits.DAY))
    db.session.commit()
