import random

import pytest

from tests.support.records import build_edit, build_record, build_records, build_tombstone


def test_greater_updated_at_wins(phone):
    record = build_record()
    edit = build_edit(record, updated_ms=1, count=2)
    phone.push(record)

    assert phone.push(edit) == ["applied"]
    assert phone.pull() == [edit]


@pytest.mark.parametrize("updated_ms", [4, 5], ids=["older", "tie"])
def test_losing_push_is_stale_and_pulls_the_winner_again(phone, updated_ms):
    winner = build_record(updated_ms=5)
    phone.push(winner)
    cursor = phone.pull_page()["cursor"]

    assert phone.push(build_edit(winner, updated_ms=updated_ms, count=2)) == ["stale"]
    assert phone.pull(cursor) == [winner]


def test_identical_replay_gives_phones_nothing_to_pull(phone):
    records = [build_record(), build_tombstone(build_record("hen"), updated_ms=1)]
    phone.push(*records)
    cursor = phone.pull_page()["cursor"]

    assert phone.push(*records) == ["stale", "stale"]
    assert phone.pull(cursor) == []


@pytest.mark.parametrize("record_type", ["hen", "photo"])
def test_final_tombstone_survives_a_later_edit(phone, record_type):
    record = build_record(record_type)
    tombstone = build_tombstone(record, updated_ms=1)
    phone.push(tombstone)
    cursor = phone.pull_page()["cursor"]

    assert phone.push(build_edit(record, updated_ms=2)) == ["stale"]
    assert phone.pull(cursor) == [tombstone]


@pytest.mark.parametrize("record_type", ["hen", "photo"])
def test_final_tombstone_replaces_a_later_edit(phone, record_type):
    record = build_record(record_type, updated_ms=2)
    tombstone = build_tombstone(record, updated_ms=1)
    phone.push(record)

    assert phone.push(tombstone) == ["applied"]
    assert phone.pull() == [tombstone]


def test_later_edit_replaces_the_tombstone_of_an_entry(phone):
    record = build_record(updated_ms=2)
    phone.push(build_tombstone(record, updated_ms=1))

    assert phone.push(record) == ["applied"]
    assert phone.pull() == [record]


def test_tombstone_keeps_no_content(phone, database):
    record = build_record("hen")
    phone.push(record)

    phone.push(build_tombstone(record, updated_ms=1))

    assert database.execute("SELECT data IS NULL FROM records").fetchall() == [(True,)]


def test_duplicate_key_in_one_push_keeps_the_winner(phone):
    record = build_record()
    edit = build_edit(record, updated_ms=1, count=2)

    assert phone.push(record, edit, edit) == ["stale", "applied", "stale"]
    assert phone.pull() == [edit]


def test_two_types_can_share_an_id(phone):
    hen = build_record("hen")

    assert phone.push(hen, build_record("photo") | {"id": hen["id"]}) == ["applied", "applied"]


def set_record_count(database, record_count):
    database.execute("UPDATE users SET record_count = %s", [record_count])


def test_account_takes_a_million_records(phone, database):
    set_record_count(database, 999_997)
    phone.push(build_record())

    assert phone.push(*build_records(3)) == ["applied", "applied", "invalid"]


def test_full_account_still_takes_edits_and_deletions(phone, database):
    first, second = build_records(2)
    phone.push(first, second)
    set_record_count(database, 1_000_000)

    statuses = phone.push(
        build_record(), build_edit(first, updated_ms=1), build_tombstone(second, updated_ms=1)
    )

    assert statuses == ["invalid", "applied", "applied"]


def test_edits_and_replays_use_no_quota(phone, database):
    record = build_record()

    for copy in (record, build_edit(record, updated_ms=1), record):
        phone.push(copy)

    assert database.execute("SELECT record_count FROM users").fetchone() == (1,)


def get_precedence(record):
    return (record["deleted"] and record["type"] in ("hen", "photo"), record["updatedAt"])


def merge_into(copies, records):
    for record in records:
        copies[record["id"]] = max(copies.get(record["id"], record), record, key=get_precedence)


@pytest.mark.parametrize("seed", range(5))
def test_random_pushes_match_merging_one_record_at_a_time(phone, seed):
    generator = random.Random(seed)
    originals = [build_record(record_type) for record_type in ("hen", "eggRecord") * 4]
    expected, replica, cursor = {}, {}, 0

    for step in range(20):
        batch = []
        for original in generator.choices(originals, k=4):
            updated_ms = step // 3 + generator.randrange(3)
            if generator.random() < 0.15:
                batch.append(build_tombstone(original, updated_ms=updated_ms))
            else:
                batch.append(build_edit(original, updated_ms=updated_ms, note=str(step)))
        merge_into(expected, batch)
        # The replica overwrites its copies even with losers, so only a pull can correct it.
        own_copies = {}
        merge_into(own_copies, batch)
        replica |= own_copies

        phone.push(*batch)
        page = phone.pull_page(cursor)
        cursor = page["cursor"]
        replica |= {record["id"]: record for record in page["records"]}

        assert replica == expected
