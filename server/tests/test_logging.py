import logging

import pytest
import requests

from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.phone import get_error
from tests.support.records import build_record

EMAIL = "keeper@example.com"
HEN = build_record("hen", name="Marigold")


@pytest.fixture
def read_logs(caplog, capfd):
    caplog.set_level(logging.DEBUG)
    # The log of the tests' own SMTP server.
    caplog.set_level(logging.CRITICAL, "mail.log")
    caplog.handler.setLevel(logging.DEBUG)
    return lambda: caplog.text + "".join(capfd.readouterr())


@pytest.mark.usefixtures("database")
def test_gunicorn_logs_no_code_token_or_keeper_data(live_server, mailbox):
    def post(path, body, **options):
        return requests.post(live_server.url + path, json=body, timeout=TIMEOUT_SECONDS, **options)

    post("/auth/code", {"email": EMAIL})
    code = mailbox.get_latest_code()
    token = post("/auth/verify", {"email": EMAIL, "code": code}).json()["token"]
    records = [HEN, HEN | {"id": "invalid"}]
    post("/sync/push", {"records": records}, headers={"Authorization": f"Bearer {token}"})

    logs = live_server.log_path.read_text()
    assert "/sync/push" in logs
    assert [value for value in (code, token, EMAIL, "Marigold") if value in logs] == []


def test_mail_debug_mode_prints_no_code(app, client, mailbox, read_logs):
    app.extensions["mail"].debug = 1

    client.post("/auth/code", json={"email": EMAIL})

    assert mailbox.get_latest_code() not in read_logs()


def test_smtp_error_is_logged_without_the_address(client, mailbox, read_logs):
    mailbox.recipient_reply = f"451 {EMAIL} is busy"

    client.post("/auth/code", json={"email": EMAIL})

    logs = read_logs()
    assert "SMTPRecipientsRefused" in logs
    assert EMAIL not in logs


@pytest.fixture
def failing_constraint(database):
    """Makes PostgreSQL raise an error that quotes the failing row."""
    database.execute("ALTER TABLE records ADD CONSTRAINT always_fails CHECK (false)")
    yield
    database.execute("ALTER TABLE records DROP CONSTRAINT always_fails")


@pytest.mark.usefixtures("failing_constraint")
def test_database_error_is_logged_without_the_row(phone, read_logs):
    response = phone.request("POST", "/sync/push", json={"records": [HEN]})

    logs = read_logs()
    assert get_error(response) == (500, "internal_error")
    assert "CheckViolation" in logs
    assert [value for value in (phone.token, HEN["id"], "Marigold") if value in logs] == []
