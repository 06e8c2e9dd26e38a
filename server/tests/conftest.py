import os
import secrets
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from datetime import UTC, datetime
from pathlib import Path
from types import SimpleNamespace

import flask_migrate
import psycopg
import pytest
import requests
from sqlalchemy import make_url

from hen_record import create_app
from hen_record.extensions import db
from hen_record.settings import Settings
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.phone import Phone
from tests.support.smtp import run_smtp_server

SERVER_DIRECTORY = Path(__file__).parent.parent
CLUSTER_URL = make_url(os.environ.get("TEST_DATABASE_URL") or "postgresql:///postgres")


def render_url(database_name):
    url = CLUSTER_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def open_app(settings):
    app = create_app(Settings(**settings))
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(scope="session", autouse=True)
def clear_environment():
    """Keep a developer's own settings, such as an SMTP login, out of the tests."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in Settings.model_fields:
            monkeypatch.delenv(name, raising=False)
        yield


@pytest.fixture(scope="session")
def database_url():
    name = f"hen_record_test_{secrets.token_hex(6)}"
    with psycopg.connect(render_url(CLUSTER_URL.database), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        # A non-UTC zone exposes any dependence on the database's zone.
        connection.execute(f"ALTER DATABASE {name} SET timezone = 'Pacific/Chatham'")
        # The database is temporary, so commits need not wait for the disk.
        connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield render_url(name)
        connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def settings(database_url, smtp_server):
    """The environment variables of a server whose database is migrated."""
    variables = {
        "DATABASE_URL": database_url,
        "JWT_SECRET_KEY": secrets.token_urlsafe(48),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_server.port),
        "MAIL_USE_TLS": "false",
        "MAIL_DEFAULT_SENDER": "Backyard Hen Record <sign-in@example.com>",
    }
    with open_app(variables) as app, app.app_context():
        flask_migrate.upgrade()
    return variables


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.messages.clear()
    smtp_server.recipient_reply = "250 OK"
    return smtp_server


@pytest.fixture
def database(settings):
    """A connection to the test database, whose tables are empty."""
    with psycopg.connect(settings["DATABASE_URL"], autocommit=True) as connection:
        for table_name in db.metadata.tables:
            connection.execute(f"DELETE FROM {table_name}")
        yield connection


@pytest.fixture
def count_rows(database):
    def count_rows_by_table():
        return {
            table_name: database.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]
            for table_name in db.metadata.tables
        }

    return count_rows_by_table


@pytest.fixture
def build_app(settings, database, mailbox):
    with ExitStack() as stack:
        yield lambda **overrides: stack.enter_context(open_app(settings | overrides))


@pytest.fixture
def app(build_app):
    return build_app()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def clock(time_machine):
    """A frozen clock that `clock.shift(duration)` advances."""
    time_machine.move_to(datetime.now(UTC), tick=False)
    return time_machine


@pytest.fixture
def sign_in(app, client, mailbox):
    def sign_in_phone(email):
        assert client.post("/auth/code", json={"email": email}).status_code == 204
        body = {"email": email, "code": mailbox.get_latest_code()}
        session = client.post("/auth/verify", json=body).json
        return Phone(app, session["token"], session["userId"])

    return sign_in_phone


@pytest.fixture
def phone(sign_in):
    return sign_in("keeper@example.com")


@pytest.fixture
def other_user_phone(sign_in):
    return sign_in("neighbour@example.com")


@pytest.fixture(scope="session")
def live_server(settings, tmp_path_factory):
    """gunicorn with the production configuration, sharing the database and secret of `app`."""
    log_path = tmp_path_factory.mktemp("gunicorn") / "server.log"
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = [f"--bind=fd://{listener.fileno()}", "--graceful-timeout=1", "--log-level=debug"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "--workers=1", *options],
            cwd=SERVER_DIRECTORY,
            env=os.environ | settings,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
    try:
        requests.get(f"{url}/health", timeout=2 * TIMEOUT_SECONDS).raise_for_status()
        yield SimpleNamespace(url=url, log_path=log_path)
    finally:
        process.terminate()
        process.wait()
