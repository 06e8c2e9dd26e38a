import base64
from datetime import timedelta

import jwt
import pytest

from tests.support.phone import Phone, get_error
from tests.support.records import HEN_ID

UNAUTHORIZED = (401, "unauthorized")
DATA_ROUTES = [
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
    ("PUT", f"/media/{HEN_ID}"),
    ("GET", f"/media/{HEN_ID}"),
]
NESTED_TOKEN = base64.urlsafe_b64encode(b"[" * 3000).decode() + ".e30.e30"


@pytest.mark.parametrize(("method", "path"), [*DATA_ROUTES, ("DELETE", "/account/data")])
def test_missing_token_is_refused_before_validation(client, method, path):
    assert get_error(client.open(path, method=method, data="{")) == UNAUTHORIZED


@pytest.mark.parametrize(("method", "path"), DATA_ROUTES)
def test_token_of_a_deleted_user_is_refused(phone, method, path):
    phone.delete_account()

    assert get_error(phone.request(method, path)) == UNAUTHORIZED


@pytest.mark.parametrize(
    "header",
    [
        "Bearer",
        "Bearer a.b.c",
        "Bearer a b",
        "Basic abc",
        "Basic é",
        "Bearer a=b",
        "Bearer é",
        ", ,",
        "a,\xa0,b",
    ],
    ids=ascii,
)
def test_malformed_header_is_refused(client, header):
    assert get_error(client.get("/sync/pull", headers={"Authorization": header})) == UNAUTHORIZED


def test_deeply_nested_token_is_refused(app):
    assert get_error(Phone(app, NESTED_TOKEN, None).request("GET", "/sync/pull")) == UNAUTHORIZED


def test_unsigned_token_is_refused(phone):
    phone.token = jwt.encode({"sub": phone.user_id}, None, algorithm="none")

    assert get_error(phone.request("GET", "/sync/pull")) == UNAUTHORIZED


def test_rotating_the_secret_signs_phones_out(build_app, phone):
    phone.app = build_app(JWT_SECRET_KEY="a-different-secret-of-sufficient-length")

    assert get_error(phone.request("GET", "/sync/pull")) == UNAUTHORIZED


@pytest.mark.parametrize(("age_days", "expected_status"), [(364, 200), (366, 401)])
def test_token_lasts_a_year(clock, phone, age_days, expected_status):
    clock.shift(timedelta(days=age_days))

    assert phone.request("GET", "/sync/pull").status_code == expected_status
