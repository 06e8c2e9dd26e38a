"""Sliding-window limits on sign-in, counted in PostgreSQL so that all processes share them."""

import math
from datetime import timedelta
from enum import StrEnum

from flask import current_app
from sqlalchemy import ColumnElement, func, insert, select, update

from hen_record import clock, limits
from hen_record.errors import ApiError
from hen_record.extensions import db
from hen_record.models import SignInEvent

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


class EventKind(StrEnum):
    EMAIL_SENT = "email_sent"
    EMAIL_FAILED = "email_failed"
    WRONG_CODE = "wrong_code"


def lock_digest(digest: bytes) -> None:
    """Serialise the transactions that concern one e-mail or client address."""
    db.session.execute(select(func.pg_advisory_xact_lock(int.from_bytes(digest[:8], signed=True))))


def add_event(kind: EventKind, email_digest: bytes, client_digest: bytes | None = None) -> int:
    """Insert an event and return its id."""
    statement = insert(SignInEvent).values(
        kind=kind,
        email_digest=email_digest,
        client_digest=client_digest,
        occurred_at=clock.get_current_time(),
    )
    return db.session.execute(statement.returning(SignInEvent.id)).scalar_one()


def get_wait_seconds(condition: ColumnElement[bool], limit: int, window: timedelta) -> int:
    """Return the seconds until fewer than `limit` events matching `condition` lie in `window`."""
    window_start = clock.get_current_time() - window
    limiting_time = db.session.scalar(
        select(SignInEvent.occurred_at)
        .where(condition, SignInEvent.occurred_at > window_start)
        .order_by(SignInEvent.occurred_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    return math.ceil((limiting_time - window_start).total_seconds()) if limiting_time else 0


def match_events(kind: EventKind, email_digest: bytes) -> ColumnElement[bool]:
    return (SignInEvent.kind == kind) & (SignInEvent.email_digest == email_digest)


def get_lockout_seconds(email_digest: bytes) -> int:
    """Return the seconds until the address may try a code again, or 0 if it may now."""
    wrong_codes = match_events(EventKind.WRONG_CODE, email_digest)
    return get_wait_seconds(wrong_codes, limits.WRONG_ATTEMPTS_PER_DAY, DAY)


def reserve_email(email_digest: bytes, client_digest: bytes) -> int:
    """Count one code e-mail and return its event's id, or raise a 429 if a limit is reached."""
    lock_digest(email_digest)
    lock_digest(client_digest)
    sent_emails = match_events(EventKind.EMAIL_SENT, email_digest)
    interval = timedelta(seconds=current_app.config["CODE_EMAIL_INTERVAL_SECONDS"])
    client_limit = current_app.config["CODE_EMAILS_PER_CLIENT_PER_HOUR"]
    wait_seconds = max(
        get_wait_seconds(sent_emails, 1, interval),
        get_wait_seconds(sent_emails, limits.CODE_EMAILS_PER_DAY, DAY),
        get_wait_seconds(SignInEvent.client_digest == client_digest, client_limit, HOUR),
        get_lockout_seconds(email_digest),
    )
    if wait_seconds:
        message = f"You can ask for another code in {format_wait(wait_seconds)}."
        raise ApiError(429, "rate_limited", message, {"Retry-After": str(wait_seconds)})
    return add_event(EventKind.EMAIL_SENT, email_digest, client_digest)


def mark_email_failed(event_id: int) -> None:
    """Count the e-mail against its client only, so that an SMTP outage locks no address out."""
    db.session.execute(
        update(SignInEvent).where(SignInEvent.id == event_id).values(kind=EventKind.EMAIL_FAILED)
    )


def format_wait(seconds: int) -> str:
    """Describe a duration to a keeper, rounded up: "a minute", "12 minutes", "3 hours"."""
    minutes = math.ceil(seconds / 60)
    if minutes == 1:
        return "a minute"
    if minutes <= 90:
        return f"{minutes} minutes"
    return f"{math.ceil(minutes / 60)} hours"
