from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.phone import get_error

EMAIL = "keeper@example.com"
MINUTE = timedelta(minutes=1)


def request_code(client, email=EMAIL, client_address="192.0.2.1", **options):
    environ = {"REMOTE_ADDR": client_address}
    return client.post("/auth/code", json={"email": email}, environ_base=environ, **options)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def send_wrong_codes(client, mailbox, attempt_count):
    for _ in range(attempt_count):
        assert get_error(verify_code(client, mailbox.get_wrong_code())) == (401, "wrong_code")


def test_emailed_code_gives_a_token_and_user_id(client, mailbox):
    request_code(client)

    response = verify_code(client, mailbox.get_latest_code())

    assert mailbox.messages[0]["To"] == EMAIL
    assert response.json.keys() == {"token", "userId"}


def test_known_and_unknown_addresses_get_the_same_response(clock, client, phone):
    clock.shift(MINUTE)

    known, unknown = request_code(client), request_code(client, "stranger@example.com")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_case_and_surrounding_spaces_name_the_same_user(clock, sign_in, phone):
    clock.shift(MINUTE)

    assert sign_in("  Keeper@EXAMPLE.com\n").user_id == phone.user_id


def test_international_domain_is_sent_in_ascii(client, mailbox):
    request_code(client, "keeper@hühner.example.com")

    assert mailbox.messages[0]["To"] == "keeper@xn--hhner-kva.example.com"


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}-{}", "{}\u00a0{}"])
def test_code_is_accepted_as_typed(client, mailbox, template):
    request_code(client)
    code = mailbox.get_latest_code()

    assert verify_code(client, template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize(
    "email",
    [
        "",
        "keeper",
        "keeper@example",
        "a@example.com, b@example.com",
        "keeper@example.com\r\nBcc: other@example.com",
        "kee\0per@example.com",
        "\ud800@example.com",
        pytest.param("a" * 100_000 + "@example.com", id="oversized"),
    ],
    ids=ascii,
)
def test_malformed_address_is_refused(client, mailbox, email):
    assert get_error(request_code(client, email)) == (422, "invalid_email")
    assert mailbox.messages == []


@pytest.mark.parametrize("code", ["", "12345", "1234567", "abcdef", "²²²²²²", "\ud800"], ids=ascii)
def test_malformed_code_is_refused(client, code):
    request_code(client)

    assert get_error(verify_code(client, code)) == (401, "wrong_code")


def test_code_works_once(client, mailbox):
    request_code(client)
    code = mailbox.get_latest_code()

    responses = run_concurrently(
        lambda _: verify_code(client.application.test_client(), code), range(6)
    )

    assert sorted(response.status_code for response in responses) == [200] + [401] * 5


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_code_lasts_ten_minutes(clock, client, mailbox, age_seconds, expected_status):
    request_code(client)
    clock.shift(age_seconds)

    assert verify_code(client, mailbox.get_latest_code()).status_code == expected_status


def test_new_code_replaces_the_previous_one(clock, client, mailbox):
    request_code(client)
    first_code = mailbox.get_latest_code()
    while mailbox.get_latest_code() == first_code:
        clock.shift(MINUTE)
        assert request_code(client).status_code == 204

    assert get_error(verify_code(client, first_code)) == (401, "wrong_code")


def test_code_does_not_work_for_another_address(client, mailbox):
    request_code(client)

    response = verify_code(client, mailbox.get_latest_code(), "neighbour@example.com")

    assert get_error(response) == (401, "code_expired")


def test_pending_sign_in_stores_no_code_or_address_in_clear(client, mailbox, database):
    request_code(client)

    rows = database.execute(
        "SELECT code.email_digest, code_digest, client_digest"
        " FROM sign_in_codes code, sign_in_events"
    )
    stored_bytes = b"".join(rows.fetchone())
    for secret in (mailbox.get_latest_code(), EMAIL, "192.0.2.1"):
        assert secret.encode() not in stored_bytes


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_attempts_end_a_code(client, mailbox, wrong_count, expected_status):
    request_code(client)
    send_wrong_codes(client, mailbox, wrong_count)

    assert verify_code(client, mailbox.get_latest_code()).status_code == expected_status


def test_concurrent_guesses_get_five_attempts_in_total(app, client, mailbox):
    request_code(client)

    responses = run_concurrently(
        lambda code: verify_code(app.test_client(), code), [mailbox.get_wrong_code()] * 12
    )

    assert [response.json["code"] for response in responses].count("wrong_code") == 5


@pytest.fixture
def locked_address(clock, client, mailbox):
    """Ten wrong attempts across three codes. The last code has attempts left."""
    for attempt_count in (4, 4, 2):
        clock.shift(MINUTE)
        request_code(client)
        send_wrong_codes(client, mailbox, attempt_count)


@pytest.mark.usefixtures("locked_address")
def test_ten_wrong_attempts_lock_the_address(client, mailbox):
    assert get_error(verify_code(client, mailbox.get_latest_code())) == (401, "too_many_attempts")


@pytest.mark.usefixtures("locked_address")
def test_locked_address_is_sent_no_code(clock, client):
    clock.shift(MINUTE)

    assert get_error(request_code(client)) == (429, "rate_limited")


@pytest.mark.usefixtures("locked_address")
def test_lock_ends_after_a_day(clock, client, mailbox):
    clock.shift(timedelta(days=1))
    request_code(client)

    assert verify_code(client, mailbox.get_latest_code()).status_code == 200


def test_address_gets_one_email_a_minute(clock, client):
    request_code(client)
    clock.shift(20)

    response = request_code(client, " KEEPER@example.com", client_address="192.0.2.2")

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "40"
    assert response.json["message"] == "You can ask for another code in a minute."


def test_concurrent_requests_send_one_email(app, mailbox):
    run_concurrently(lambda _: request_code(app.test_client()), range(6))

    assert len(mailbox.messages) == 1


def test_address_gets_ten_emails_a_day(clock, client):
    for _ in range(10):
        assert request_code(client).status_code == 204
        clock.shift(timedelta(hours=1))

    response = request_code(client)

    assert response.headers["Retry-After"] == str(14 * 3600)
    assert response.json["message"] == "You can ask for another code in 14 hours."


def test_client_gets_twenty_emails_an_hour(clock, client):
    responses = [request_code(client, f"keeper{index}@example.com") for index in range(21)]

    assert [response.status_code for response in responses] == [204] * 20 + [429]
    assert responses[-1].headers["Retry-After"] == "3600"


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_client_is_an_ipv4_address_or_ipv6_network(
    build_app, first_address, second_address, expected_status
):
    client = build_app(CODE_EMAILS_PER_CLIENT_PER_HOUR=1).test_client()
    request_code(client, "first@example.com", first_address)

    assert request_code(client, EMAIL, second_address).status_code == expected_status


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_forwarded_address_counts_only_behind_a_proxy(build_app, proxy_count, expected_status):
    app = build_app(CODE_EMAILS_PER_CLIENT_PER_HOUR=1, TRUSTED_PROXY_COUNT=proxy_count)
    request_code(app.test_client(), "first@example.com", headers={"X-Forwarded-For": "192.0.2.7"})

    response = request_code(app.test_client(), headers={"X-Forwarded-For": "192.0.2.8"})

    assert response.status_code == expected_status


def test_instances_share_the_counters(build_app):
    request_code(build_app().test_client())

    assert request_code(build_app().test_client()).status_code == 429
