"""Isolation between users, and delete-all."""

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.phone import get_error
from tests.support.records import build_edit, build_image, build_record, build_tombstone

HEN = build_record("hen", updated_ms=5)
PHOTO = build_record("photo", updated_ms=5)
JPEG = build_image()
OTHER_JPEG = build_image(seed=1)


@pytest.fixture(autouse=True)
def backup(phone):
    phone.push(HEN, PHOTO)
    phone.upload(PHOTO, JPEG)


def assert_backup_intact(phone):
    assert phone.pull_page() == {"records": [HEN, PHOTO], "cursor": 2, "hasMore": False}
    assert phone.download(PHOTO).data == JPEG


def test_other_user_cannot_read_records(other_user_phone):
    assert other_user_phone.pull_page() == {"records": [], "cursor": 0, "hasMore": False}


def test_other_user_with_the_same_photo_id_cannot_read_the_file(other_user_phone):
    other_user_phone.push(PHOTO)

    assert get_error(other_user_phone.download(PHOTO)) == (404, "not_found")


@pytest.mark.parametrize("updated_ms", [1, 9], ids=["older", "newer"])
def test_users_keep_separate_records_under_the_same_id(phone, other_user_phone, updated_ms):
    other_hen = build_edit(HEN, updated_ms=updated_ms, name="Clover")

    assert other_user_phone.push(other_hen) == ["applied"]
    assert other_user_phone.pull() == [other_hen]
    assert_backup_intact(phone)


def test_users_keep_separate_files_under_the_same_id(phone, other_user_phone):
    other_user_phone.push(PHOTO)
    other_user_phone.upload(PHOTO, OTHER_JPEG)

    assert other_user_phone.download(PHOTO).data == OTHER_JPEG
    assert_backup_intact(phone)


def test_other_user_cannot_upload_for_a_photo_record(phone, other_user_phone):
    assert get_error(other_user_phone.upload(PHOTO, OTHER_JPEG)) == (404, "not_found")
    assert_backup_intact(phone)


def test_tombstones_of_another_user_delete_nothing(phone, other_user_phone):
    other_user_phone.push(build_tombstone(HEN, updated_ms=9), build_tombstone(PHOTO, updated_ms=9))

    assert_backup_intact(phone)


def test_delete_all_of_another_user_deletes_nothing(phone, other_user_phone):
    other_user_phone.push(HEN, PHOTO)
    other_user_phone.upload(PHOTO, OTHER_JPEG)

    other_user_phone.delete_account()

    assert_backup_intact(phone)


def test_delete_all_leaves_no_row(clock, client, mailbox, phone, count_rows):
    email = "keeper@example.com"
    clock.shift(120)
    client.post("/auth/code", json={"email": email})
    client.post("/auth/verify", json={"email": email, "code": mailbox.get_wrong_code()})
    assert all(count_rows().values())

    assert phone.delete_account().status_code == 204
    assert not any(count_rows().values())


def test_delete_all_concurrent_with_writes_leaves_no_row(phone, count_rows):
    def push_record():
        return phone.request("POST", "/sync/push", json={"records": [build_record()]})

    calls = [push_record, lambda: phone.upload(PHOTO, JPEG), phone.delete_account] * 3

    responses = run_concurrently(lambda call: call(), calls)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert not any(count_rows().values())


def test_repeated_delete_all_succeeds(phone):
    assert [phone.delete_account().status_code for _ in range(2)] == [204, 204]


def test_sign_in_after_delete_all_starts_an_empty_account(phone, sign_in):
    phone.delete_account()

    new_phone = sign_in("keeper@example.com")

    assert new_phone.user_id != phone.user_id
    assert new_phone.pull() == []


def test_old_token_cannot_delete_the_new_account(phone, sign_in):
    phone.delete_account()
    new_phone = sign_in("keeper@example.com")
    new_phone.push(HEN)

    phone.delete_account()

    assert new_phone.pull() == [HEN]
