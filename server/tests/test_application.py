"""Settings, migrations, the scheduler and behaviour common to all routes."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import flask_migrate
import pytest
from pydantic import ValidationError

from hen_record import create_app
from hen_record.concurrency import ConcurrencyLimiter
from hen_record.scheduler import create_scheduler
from hen_record.settings import Settings
from tests.support.concurrency import TIMEOUT_SECONDS, wait_until
from tests.support.phone import get_error


@pytest.fixture
def environment(monkeypatch, settings):
    for name, value in settings.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


@pytest.mark.parametrize(
    "name", ["JWT_SECRET_KEY", "DATABASE_URL", "MAIL_SERVER", "MAIL_DEFAULT_SENDER"]
)
def test_start_is_refused_without_a_required_setting(environment, name):
    environment.delenv(name)

    with pytest.raises(ValidationError, match=name):
        create_app()


@pytest.mark.parametrize(
    ("name", "value"), [("JWT_SECRET_KEY", "short-secret"), ("DATABASE_URL", "sqlite:///hens.db")]
)
def test_unusable_setting_is_refused_without_being_printed(environment, name, value):
    environment.setenv(name, value)

    with pytest.raises(ValidationError, match=name) as error:
        create_app()

    assert value not in str(error.value)


def test_mail_uses_tls_by_default(environment):
    environment.delenv("MAIL_USE_TLS")

    assert Settings().MAIL_USE_TLS


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_migrations_are_reversible(app, database):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        tables = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        flask_migrate.upgrade()

    assert tables.fetchall() == [("alembic_version",)]


@pytest.mark.parametrize(
    ("age", "expected_codes", "expected_events"),
    [(timedelta(minutes=9), 1, 1), (timedelta(hours=23), 0, 1), (timedelta(days=1), 0, 0)],
)
def test_scheduled_job_deletes_expired_rows_only(
    clock, app, client, count_rows, age, expected_codes, expected_events
):
    client.post("/auth/code", json={"email": "keeper@example.com"})
    clock.shift(age)

    [job] = create_scheduler(app).get_jobs()
    job.func()

    row_counts = count_rows()
    assert row_counts["sign_in_codes"] == expected_codes
    assert row_counts["sign_in_events"] == expected_events


def test_health_is_ok_when_the_database_answers(client):
    assert client.get("/health").status_code == 200


def test_health_fails_when_the_database_does_not_answer(build_app, tmp_path):
    client = build_app(DATABASE_URL=f"postgresql:///absent?host={tmp_path}").test_client()

    assert get_error(client.get("/health")) == (503, "database_unavailable")


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [
        ("GET", "/absent", (404, "not_found")),
        ("GET", "/sync/push", (405, "method_not_allowed")),
        ("OPTIONS", "/sync/pull", (405, "method_not_allowed")),
    ],
)
def test_routing_error_has_the_one_error_shape(client, method, path, expected_error):
    assert get_error(client.open(path, method=method)) == expected_error


def test_responses_are_not_cached(phone):
    assert phone.request("GET", "/sync/pull").headers["Cache-Control"] == "no-store"


def test_requests_past_the_concurrency_limit_wait():
    entered, release = [], Event()

    def block_request(environ, start_response):
        entered.append(environ)
        release.wait(TIMEOUT_SECONDS)

    limiter = ConcurrencyLimiter(block_request)
    with ThreadPoolExecutor(12) as executor:
        futures = [executor.submit(limiter, {"PATH_INFO": "/health"}, None) for _ in range(12)]
        wait_until(lambda: len(entered) >= 8 and all(future.running() for future in futures))
        active_count = len(entered)
        release.set()

    assert (active_count, len(entered)) == (8, 12)


def test_blocked_email_requests_do_not_delay_other_requests():
    release = Event()

    def block_email_request(environ, start_response):
        return release.wait(TIMEOUT_SECONDS) if environ["PATH_INFO"] == "/auth/code" else "served"

    limiter = ConcurrencyLimiter(block_email_request)
    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(limiter, {"PATH_INFO": "/auth/code"}, None) for _ in range(8)]
        wait_until(lambda: all(future.running() for future in futures))
        response = limiter({"PATH_INFO": "/health"}, None)
        finished_count = sum(future.done() for future in futures)
        release.set()

    assert (response, finished_count) == ("served", 0)
