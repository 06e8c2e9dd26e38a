from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.concurrency import wait_until
from tests.support.phone import get_error
from tests.support.records import build_edit, build_record, build_records

MEGABYTE = 1024 * 1024


def push_in_batches(phone, records, batch_size=500):
    for start in range(0, len(records), batch_size):
        phone.push(*records[start : start + batch_size])


def test_empty_account_gives_an_empty_page(phone):
    assert phone.pull_page() == {"records": [], "cursor": 0, "hasMore": False}


def test_cursor_stays_when_nothing_changed(phone):
    phone.push(build_record())
    cursor = phone.pull_page()["cursor"]

    assert phone.pull_page(cursor) == {"records": [], "cursor": cursor, "hasMore": False}


def test_pull_returns_later_changes_whatever_their_updated_at(phone):
    edited, unchanged = build_record(updated_ms=100), build_record(updated_ms=900)
    phone.push(edited, unchanged)
    cursor = phone.pull_page()["cursor"]
    changes = [build_record(updated_ms=1), build_edit(edited, updated_ms=101)]

    phone.push(*changes)

    assert phone.pull(cursor) == changes


@pytest.mark.parametrize(("record_count", "expected_has_more"), [(2000, False), (2001, True)])
def test_page_holds_2000_records(phone, record_count, expected_has_more):
    records = build_records(record_count)
    push_in_batches(phone, records)

    page = phone.pull_page()

    assert (len(page["records"]), page["hasMore"]) == (2000, expected_has_more)
    assert phone.pull() == records


def test_page_of_large_records_holds_2_mb(phone):
    records = [build_record(note="🐔" * 2000) for _ in range(300)]
    push_in_batches(phone, records, batch_size=75)

    page_bytes = len(phone.request("GET", "/sync/pull").data)

    assert page_bytes == pytest.approx(2 * MEGABYTE, rel=0.01)
    assert phone.pull() == records


@pytest.mark.parametrize("since", ["-1", "1.5", "yesterday", "", str(2**63), "%00"])
def test_malformed_cursor_is_refused(phone, since):
    assert get_error(phone.request("GET", f"/sync/pull?since={since}")) == (422, "invalid_request")


def test_concurrent_pushes_never_make_a_pull_skip_a_record(phone):
    # Unequal batch sizes make transactions finish in a different order than they started.
    workloads = [(build_records(size * 12), size) for size in (1, 2, 5, 40, 150)]
    pulled_ids, cursor = [], 0

    with ThreadPoolExecutor(len(workloads)) as executor:
        pushes = [executor.submit(push_in_batches, phone, *workload) for workload in workloads]
        while not all(push.done() for push in pushes):
            page = phone.pull_page(cursor)
            cursor = page["cursor"]
            pulled_ids += [record["id"] for record in page["records"]]
    pulled_ids += [record["id"] for record in phone.pull(cursor)]

    expected_ids = [record["id"] for records, _ in workloads for record in records]
    assert sorted(pulled_ids) == sorted(expected_ids)


def test_push_cannot_overtake_an_uncommitted_push(phone, database):
    def count_blocked_transactions():
        database.execute("SELECT pg_stat_clear_snapshot()")
        return database.execute(
            "SELECT count(*) FROM pg_stat_activity"
            " WHERE wait_event_type = 'Lock' AND datname = current_database()"
        ).fetchone()[0]

    record = build_record()
    phone.push(record)
    cursor = phone.pull_page()["cursor"]
    first, second = build_edit(record, updated_ms=1), build_record()

    with ThreadPoolExecutor(2) as executor, database.transaction():
        # Holding the record's lock suspends the first push in the middle of its transaction.
        database.execute("SELECT FROM records FOR UPDATE")
        executor.submit(phone.push, first)
        wait_until(lambda: count_blocked_transactions() == 1)
        overtaking_push = executor.submit(phone.push, second)
        wait_until(lambda: overtaking_push.done() or count_blocked_transactions() == 2)

        assert phone.pull(cursor) == []

    assert phone.pull(cursor) == [first, second]
