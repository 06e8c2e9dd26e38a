"""An SMTP server that delivers nothing and hands each message's text to a callback."""

import email
import email.policy
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from local_server import HOST

MessageCallback = Callable[[str, str], None]


class SinkHandler:
    def __init__(self, on_message: MessageCallback) -> None:
        self.on_message = on_message

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        for recipient in envelope.rcpt_tos:
            self.on_message(recipient, message.get_content())
        return "250 OK"


def extract_code(text: str) -> str:
    return re.findall(r"\b\d{6}\b", text)[0]


@contextmanager
def run_mail_sink(port: int, on_message: MessageCallback) -> Iterator[None]:
    """Call `on_message(recipient, text)` for each message, before acknowledging it."""
    controller = Controller(SinkHandler(on_message), hostname=HOST, port=port)
    controller.start()
    try:
        yield
    finally:
        controller.stop()
