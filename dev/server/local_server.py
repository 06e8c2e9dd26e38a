"""The real server on loopback, with development settings."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import flask_migrate
import psycopg
from psycopg import sql
from sqlalchemy import make_url

from hen_record import create_app
from hen_record.extensions import db
from hen_record.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parents[2] / "server"
HOST = "127.0.0.1"
# With no host or user, libpq connects to the local server as the current user, or as PG* says.
LOCAL_DATABASE_URL = "postgresql:///hen_record_dev"


def get_database_url(database_name: str | None) -> str:
    """Return DATABASE_URL or the local default, with `database_name` as its database if given."""
    return replace_database(os.environ.get("DATABASE_URL") or LOCAL_DATABASE_URL, database_name)


def replace_database(database_url: str, database_name: str | None) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def execute_on_cluster(database_url: str, statement: str) -> None:
    """Run `statement`, in which {} is the URL's database name, from the maintenance database."""
    name = sql.Identifier(make_url(database_url).database)
    maintenance_url = replace_database(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(sql.SQL(statement).format(name))


def create_database_if_missing(database_url: str) -> None:
    try:
        psycopg.connect(database_url, connect_timeout=5).close()
    except psycopg.OperationalError:
        execute_on_cluster(database_url, "CREATE DATABASE {}")


def build_settings(database_url: str, smtp_port: int) -> dict[str, str]:
    """Return the server's environment variables. Mail always goes to the local sink."""
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET_KEY": "development-only-secret-of-backyard-hen-record",
        "MAIL_SERVER": HOST,
        "MAIL_PORT": str(smtp_port),
        "MAIL_USE_TLS": "false",
        "MAIL_USE_SSL": "false",
        "MAIL_USERNAME": "",
        "MAIL_DEFAULT_SENDER": "Backyard Hen Record <sign-in@example.com>",
        # Every local request has the same client address.
        "CODE_EMAILS_PER_CLIENT_PER_HOUR": "100000",
    }


def migrate_database(settings: dict[str, str]) -> None:
    with create_app(Settings(**settings)).app_context():
        flask_migrate.upgrade()
        db.engine.dispose()


@contextmanager
def run_gunicorn(
    settings: dict[str, str], port: int, worker_count: int
) -> Iterator[subprocess.Popen[bytes]]:
    options = [f"--bind={HOST}:{port}", f"--workers={worker_count}"]
    process = subprocess.Popen(
        [sys.executable, "-m", "gunicorn", "--log-level=warning", "--graceful-timeout=1", *options],
        cwd=SERVER_DIRECTORY,
        env=os.environ | settings,
    )
    try:
        yield process
    finally:
        process.send_signal(signal.SIGTERM)
        process.wait()
