import random

import pytest
import requests

from hen_record import limits
from tests.support.concurrency import TIMEOUT_SECONDS, run_concurrently
from tests.support.phone import get_error
from tests.support.records import build_image, build_record, build_tombstone

JPEG = build_image()
MEGABYTE = 1024 * 1024
NOT_FOUND = (404, "not_found")


@pytest.fixture
def photo(phone):
    record = build_record("photo")
    phone.push(record)
    return record


@pytest.mark.parametrize("content", [JPEG, build_image(progressive=True)], ids=len)
def test_photo_returns_byte_for_byte(phone, photo, content):
    assert phone.upload(photo, content).json == {"remoteId": photo["id"]}

    response = phone.download(photo)

    assert (response.content_type, response.data) == ("image/jpeg", content)


def test_repeated_upload_succeeds(phone, photo):
    assert [phone.upload(photo, JPEG).status_code for _ in range(2)] == [200, 200]


def test_photo_without_a_file_is_not_found(phone, photo):
    assert get_error(phone.download(photo)) == NOT_FOUND


def test_upload_needs_a_photo_record(phone):
    hen = build_record("hen")
    phone.push(hen)

    assert get_error(phone.upload(hen, JPEG)) == NOT_FOUND


def test_upload_for_a_tombstone_is_refused(phone, photo):
    phone.push(build_tombstone(photo, updated_ms=1))

    assert get_error(phone.upload(photo, JPEG)) == NOT_FOUND


def test_tombstone_deletes_the_file(phone, photo, count_rows):
    phone.upload(photo, JPEG)

    phone.push(build_tombstone(photo, updated_ms=1))

    assert count_rows()["photo_files"] == 0


def test_upload_concurrent_with_its_tombstone_leaves_no_file(phone, count_rows):
    for _ in range(10):
        photo = build_record("photo")
        phone.push(photo)
        calls = [(phone.upload, photo, JPEG), (phone.push, build_tombstone(photo, updated_ms=1))]
        run_concurrently(lambda call: call[0](*call[1:]), calls)

    assert count_rows()["photo_files"] == 0


def replace_dimensions(jpeg, edge_pixels):
    offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:offset] + edge_pixels.to_bytes(2) * 2 + jpeg[offset + 4 :]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(build_image(image_format="PNG"), id="PNG"),
        pytest.param(JPEG[: len(JPEG) // 2], id="truncated"),
        pytest.param(JPEG[:100], id="truncated header"),
        pytest.param(build_image((1601, 8)), id="too wide"),
        pytest.param(build_image((8, 1601)), id="too tall"),
        pytest.param(replace_dimensions(JPEG, 65_000), id="decompression bomb"),
    ],
)
def test_invalid_photo_is_not_stored(phone, photo, content):
    assert get_error(phone.upload(photo, content)) == (422, "invalid_photo")
    assert get_error(phone.download(photo)) == NOT_FOUND


def test_corrupted_photo_causes_no_server_error(phone, photo):
    generator = random.Random(0)
    statuses = set()
    for _ in range(100):
        content = bytearray(JPEG)
        for _ in range(4):
            content[generator.randrange(700)] = generator.randrange(256)
        statuses.add(phone.upload(photo, bytes(content)).status_code)

    assert statuses <= {200, 422}


def test_long_edge_of_1600_pixels_is_accepted(phone, photo):
    assert phone.upload(photo, build_image((1600, 8))).status_code == 200


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (2, 413)])
def test_photo_takes_5_mb(phone, photo, excess_bytes, expected_status):
    content = JPEG.ljust(5 * MEGABYTE + excess_bytes, b"\0")

    assert phone.upload(photo, content).status_code == expected_status


def test_chunked_upload_over_5_mb_is_refused(live_server, phone, photo):
    response = requests.put(
        f"{live_server.url}/media/{photo['id']}",
        data=iter([JPEG, bytes(5 * MEGABYTE)]),
        headers={"Authorization": f"Bearer {phone.token}"},
        timeout=TIMEOUT_SECONDS,
    )

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.fixture
def full_account(monkeypatch, phone, photo):
    monkeypatch.setattr(limits, "ACCOUNT_PHOTO_BYTES", len(JPEG))
    assert phone.upload(photo, JPEG).status_code == 200


@pytest.mark.usefixtures("full_account")
def test_photo_over_the_account_quota_is_refused(phone):
    second_photo = build_record("photo")
    phone.push(second_photo)

    assert get_error(phone.upload(second_photo, JPEG)) == (413, "photo_quota_exceeded")


@pytest.mark.usefixtures("full_account")
def test_repeated_upload_uses_no_quota(phone, photo):
    assert phone.upload(photo, JPEG).status_code == 200


@pytest.mark.usefixtures("full_account")
def test_deleted_photo_frees_its_quota(phone, photo):
    second_photo = build_record("photo")
    phone.push(second_photo, build_tombstone(photo, updated_ms=1))

    assert phone.upload(second_photo, JPEG).status_code == 200
