import json

import pytest

from tests.support.phone import get_error
from tests.support.records import SAMPLE_DATA, build_record, build_records, build_tombstone

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize("record_type", SAMPLE_DATA)
def test_record_returns_unchanged(phone, record_type):
    record = build_record(record_type)

    assert phone.push(record) == ["applied"]
    assert phone.pull() == [record]


@pytest.mark.parametrize("record_type", SAMPLE_DATA)
def test_tombstone_returns_unchanged(phone, record_type):
    tombstone = build_tombstone(build_record(record_type), updated_ms=1)

    assert phone.push(tombstone) == ["applied"]
    assert phone.pull() == [tombstone]


def test_instants_return_exactly_with_no_future_check(phone):
    instants = ["0001-01-01T00:00:00.000Z", "1969-12-31T23:59:59.001Z", "9999-12-31T23:59:59.999Z"]
    records = [build_record("hen", createdAt=value) | {"updatedAt": value} for value in instants]

    phone.push(*records)

    assert phone.pull() == records


def test_omitted_nullable_key_returns_as_null(phone):
    record = build_record("coopLog")

    phone.push(record | {"data": {"kind": "runClean", "date": record["data"]["date"]}})

    assert phone.pull() == [record]


@pytest.mark.parametrize(
    ("record_type", "field", "valid_values", "invalid_values"),
    [
        ("hen", "name", ["a", "🐔" * 40], ["", "a" * 41, None, 7, "a\0", "\ud83d"]),
        ("hen", "breed", ["a" * 80, None], ["a" * 81]),
        ("hen", "note", ["🐔" * 2000], ["a" * 2001, "\0", "\udc00"]),
        ("hen", "hatchDate", ["2999-01-01"], ["2025-02-29", "20250101", "2025-01-01\n"]),
        ("hen", "status", ["deceased"], ["sold", None]),
        ("hen", "unknownKey", [], [None]),
        ("observation", "weightG", [20, 10_000], [19, 10_001, 20.5, "20", float("nan")]),
        ("observation", "at", [], ["2026-03-08T07:30:00Z", "2026-03-08T07:30:00.000+01:00"]),
        ("observation", "henId", [], ["marigold", None]),
        ("eggRecord", "count", [1, 3], [0, 4, True]),
        ("eggRecord", "softShell", [True], [1, "true", None]),
        ("healthEntry", "symptomCode", ["a" * 64], ["a" * 65]),
        ("healthEntry", "text", [""], [None]),
        ("careEntry", "type", ["feed", "dustBath"], ["bath"]),
        ("coopTask", "intervalDays", [90], [0, 91]),
        ("coopTask", "kind", ["bedding"], ["runClean"]),
        ("photo", "ownerType", ["observation"], ["eggRecord"]),
        ("photo", "width", [1], [0]),
    ],
)
def test_field_bounds(phone, record_type, field, valid_values, invalid_values):
    values = valid_values + invalid_values

    statuses = phone.push(*(build_record(record_type, **{field: value}) for value in values))

    assert statuses == ["applied"] * len(valid_values) + ["invalid"] * len(invalid_values)


@pytest.mark.parametrize(
    "invalid_record",
    [
        None,
        [],
        {},
        build_record() | {"type": "rooster"},
        build_record() | {"type": ["hen"]},
        build_record() | {"type": "\ud800", "id": "\0"},
        build_record() | {"id": "not-a-uuid"},
        build_record() | {"updatedAt": "2026-02-30T00:00:00.000Z"},
        build_record() | {"updatedAt": "0000-01-01T00:00:00.000Z"},
        build_record() | {"deleted": True},
        build_record() | {"data": None},
        build_record() | {"\ud800": 1},
    ],
)
def test_invalid_record_is_not_stored_and_blocks_nothing(phone, invalid_record):
    first, last = build_records(2)

    assert phone.push(first, invalid_record, last) == ["applied", "invalid", "applied"]
    assert phone.pull() == [first, last]


def test_result_identifies_an_invalid_record(phone):
    record = build_record(count=4)

    response = phone.request("POST", "/sync/push", json={"records": [record]})

    assert response.json == {
        "results": [{"type": "eggRecord", "id": record["id"], "status": "invalid"}]
    }


def test_record_over_16_kb_is_invalid(phone):
    notes = {"note": "🐔" * 2000, "temperamentNote": "🐔" * 2000}

    assert phone.push(build_record("hen", name="🐔" * 40, breed="🐔" * 80, **notes)) == ["invalid"]


def test_push_takes_500_records(phone):
    assert phone.push(*build_records(500)) == ["applied"] * 500


def test_push_of_501_records_stores_nothing(phone):
    response = phone.request("POST", "/sync/push", json={"records": build_records(501)})

    assert get_error(response) == (422, "invalid_request")
    assert phone.pull() == []


def push_body(phone, body):
    return phone.request("POST", "/sync/push", data=body, content_type="application/json")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_push_takes_2_mb(phone, excess_bytes, expected_status):
    body = json.dumps({"records": []}).ljust(2 * MEGABYTE + excess_bytes)

    assert push_body(phone, body).status_code == expected_status


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"[]",
        b"\xff\xfe\xfd",
        b'"\\ud800"',
        b'{"records": {}}',
        pytest.param(b'{"records": [' + b"9" * 10_000 + b"]}", id="huge integer"),
        pytest.param(b'{"records": ' + b"[" * 100_000 + b"]" * 100_000 + b"}", id="deep nesting"),
    ],
)
def test_malformed_body_is_refused(phone, body):
    assert get_error(push_body(phone, body)) == (422, "invalid_request")
