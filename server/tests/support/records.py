"""Builders of valid records and photos."""

import random
from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

HEN_ID = "7b0c5a52-1f0e-4c57-9d0b-3f6f0d2f8a11"
INSTANT = "2026-03-08T07:30:00.120Z"
DATE = "2026-03-08"

SAMPLE_DATA = {
    "hen": {
        "name": "Marigold",
        "breed": "Buff Orpington",
        "hatchDate": "2024-02-29",
        "temperament": "calm",
        "temperamentNote": "Likes a lap",
        "note": 'Says "bok" \\ 🐔\n<b>\'); DROP TABLE records; -- %s :since',
        "status": "rehomed",
        "statusDate": DATE,
        "createdAt": INSTANT,
    },
    "observation": {
        "henId": HEN_ID,
        "at": INSTANT,
        "date": DATE,
        "combColour": "brightRed",
        "combNote": "Upright",
        "weightG": 2000,
        "moultStage": "none",
        "cropState": "emptyAm",
        "note": None,
    },
    "eggRecord": {
        "henId": HEN_ID,
        "date": DATE,
        "count": 1,
        "softShell": False,
        "doubleYolk": True,
        "abnormal": False,
        "note": None,
    },
    "healthEntry": {
        "henId": HEN_ID,
        "date": DATE,
        "symptomCode": "sourCrop",
        "text": "",
        "vetFlag": True,
        "status": "resolved",
        "resolvedAt": DATE,
    },
    "careEntry": {"henId": HEN_ID, "type": "treat", "date": DATE, "item": "Corn", "amount": None},
    "coopTask": {"kind": "bedding", "intervalDays": 14},
    "coopLog": {"kind": "runClean", "date": DATE, "note": None},
    "photo": {"ownerType": "hen", "ownerId": HEN_ID, "takenAt": INSTANT, "width": 64, "height": 48},
}


def format_instant(milliseconds):
    instant = datetime(2026, 1, 1, tzinfo=UTC) + timedelta(milliseconds=milliseconds)
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def build_record(record_type="eggRecord", /, *, updated_ms=0, **data):
    return {
        "type": record_type,
        "id": "bedding" if record_type == "coopTask" else str(uuid4()),
        "updatedAt": format_instant(updated_ms),
        "deleted": False,
        "data": SAMPLE_DATA[record_type] | data,
    }


def build_records(record_count):
    return [build_record() for _ in range(record_count)]


def build_edit(record, *, updated_ms, **data):
    return record | {"updatedAt": format_instant(updated_ms), "data": record["data"] | data}


def build_tombstone(record, *, updated_ms):
    return record | {"updatedAt": format_instant(updated_ms), "deleted": True, "data": None}


def build_image(size=(64, 48), image_format="JPEG", seed=0, **options):
    pixels = random.Random(seed).randbytes(size[0] * size[1] * 3)
    output = BytesIO()
    Image.frombytes("RGB", size, pixels).save(output, image_format, **options)
    return output.getvalue()
