"""The sign-in e-mail and its SMTP connection."""

import smtplib
import ssl
from contextlib import ExitStack
from datetime import timedelta

from flask import current_app
from flask_mail import Connection, Message

from hen_record import limits

CODE_EMAIL_BODY = """\
Your sign-in code for Backyard Hen Record is:

{code}

It works once, for the next {minutes} minutes.

If you did not ask for it, there is nothing you need to do.
"""


class VerifiedConnection(Connection):
    """Adds a timeout and certificate verification, and omits debug output, which prints codes."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        address = (config["MAIL_SERVER"], config["MAIL_PORT"])
        timeout = config["MAIL_TIMEOUT_SECONDS"]
        with ExitStack() as on_failure:
            host: smtplib.SMTP
            if config["MAIL_USE_SSL"]:
                context = ssl.create_default_context()
                host = smtplib.SMTP_SSL(*address, timeout=timeout, context=context)
            else:
                host = smtplib.SMTP(*address, timeout=timeout)
            on_failure.callback(host.close)
            if config["MAIL_USE_TLS"] and not config["MAIL_USE_SSL"]:
                host.starttls(context=ssl.create_default_context())
            if config["MAIL_USERNAME"]:
                host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
            on_failure.pop_all()
        return host


def send_code_email(email: str, code: str) -> None:
    """Send `code` to `email`. Every SMTP, TLS or network failure raises an `OSError`."""
    message = Message(
        subject="Your Backyard Hen Record sign-in code",
        recipients=[email],
        body=CODE_EMAIL_BODY.format(
            code=code, minutes=limits.CODE_LIFETIME // timedelta(minutes=1)
        ),
    )
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)


def is_permanent_recipient_refusal(error: OSError) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code >= 500 for reply_code, _ in error.recipients.values()
    )
