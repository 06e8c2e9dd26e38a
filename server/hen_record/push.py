"""Merging pushed records into an account."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json
from sqlalchemy import (
    BigInteger,
    Boolean,
    DateTime,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import JSONB, insert

from hen_record import limits
from hen_record.accounts import lock_user
from hen_record.extensions import db
from hen_record.models import Record, User
from hen_record.photos import delete_photo_files
from hen_record.schemas.messages import PushStatus
from hen_record.schemas.records import SyncRecord

# A tombstone of these types beats any live copy: the hen's entries or the photo's bytes are gone.
FINAL_TOMBSTONE_TYPES = ("hen", "photo")

RECORD_ADAPTER: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)

RecordKey = tuple[str, str]


@dataclass(slots=True)
class Candidate:
    """A valid pushed record."""

    index: int
    key: RecordKey
    # Of two copies the greater precedence wins: (is a final tombstone, updatedAt).
    precedence: tuple[bool, str]
    document: bytes

    @property
    def deletes_photo(self) -> bool:
        return self.key[0] == "photo" and self.precedence[0]


def build_precedence(columns: Any) -> Any:
    """Return `Candidate.precedence` as an SQL row value."""
    is_final = columns.data.is_(None) & columns.type.in_(FINAL_TOMBSTONE_TYPES)
    return tuple_(is_final, columns.updated_at)


# The whole batch is one JSON parameter, so the statement is the same for any number of records.
BATCH = (
    func.jsonb_array_elements(cast(bindparam("batch", type_=Text), JSONB))
    .table_valued(column("document", JSONB), with_ordinality="ordinal")
    .render_derived()
)
INSERT_BATCH = insert(Record.metadata.tables["records"]).from_select(
    ["user_id", "type", "id", "updated_at", "sequence_number", "data"],
    select(
        bindparam("owner_id", type_=Uuid),
        BATCH.c.document["type"].astext,
        BATCH.c.document["id"].astext,
        cast(BATCH.c.document["updatedAt"].astext, DateTime(timezone=True)),
        bindparam("last_sequence_number", type_=BigInteger) + BATCH.c.ordinal,
        func.nullif(BATCH.c.document["data"], literal_column("'null'::jsonb")),
    ),
)
PUSHED = INSERT_BATCH.excluded

# Stores each record that is new or beats the stored copy. xmax is 0 only in a newly inserted row.
MERGE_BATCH = INSERT_BATCH.on_conflict_do_update(
    constraint="pk_records",
    set_={name: PUSHED[name] for name in ("updated_at", "sequence_number", "data")},
    where=build_precedence(PUSHED) > build_precedence(Record),
).returning(Record.type, Record.id, literal_column("xmax = 0", Boolean))

# Moves each stored copy that differs from the pushed one past every cursor, so that the pusher
# pulls the winner even if its cursor has already passed it. An identical replay moves nothing.
RESEQUENCE_WINNERS = INSERT_BATCH.on_conflict_do_update(
    constraint="pk_records",
    set_={"sequence_number": PUSHED.sequence_number},
    where=tuple_(PUSHED.updated_at, PUSHED.data).is_distinct_from(
        tuple_(Record.updated_at, Record.data)
    ),
)


def parse_candidate(index: int, raw_record: object) -> Candidate | None:
    """Return the record in its canonical form, or None if it is invalid."""
    try:
        record = RECORD_ADAPTER.validate_python(raw_record)
    except ValidationError:
        return None
    document = to_json(record, by_alias=True)
    if len(document) > limits.RECORD_BYTES:
        return None
    is_final = record.deleted and record.type in FINAL_TOMBSTONE_TYPES
    return Candidate(index, (record.type, record.id), (is_final, record.updated_at), document)


def drop_over_quota(user: User, candidates: list[Candidate]) -> list[Candidate]:
    """Drop the new records that the account has no room for. Edits and deletions always fit."""
    free_count = limits.ACCOUNT_RECORDS - user.record_count
    if len(candidates) <= free_count:
        return candidates
    keys = list(dict.fromkeys(candidate.key for candidate in candidates))
    stored_rows = db.session.execute(
        select(Record.type, Record.id).where(
            Record.user_id == user.id, tuple_(Record.type, Record.id).in_(keys)
        )
    )
    stored_keys = {(row.type, row.id) for row in stored_rows}
    new_keys = [key for key in keys if key not in stored_keys]
    refused_keys = set(new_keys[max(free_count, 0) :])
    return [candidate for candidate in candidates if candidate.key not in refused_keys]


def drop_duplicates(candidates: list[Candidate]) -> list[Candidate]:
    """Keep the winning copy of each key, since one upsert cannot write a row twice."""
    winners: dict[RecordKey, Candidate] = {}
    for candidate in candidates:
        winner = winners.get(candidate.key)
        if winner is None or candidate.precedence > winner.precedence:
            winners[candidate.key] = candidate
    return list(winners.values())


def merge_batch(user: User, batch: list[Candidate]) -> list[Candidate]:
    """Merge `batch`, whose keys are distinct, and return the candidates that were stored."""
    parameters = {
        "owner_id": user.id,
        "last_sequence_number": user.last_sequence_number,
        "batch": (b"[" + b",".join(candidate.document for candidate in batch) + b"]").decode(),
    }
    rows = db.session.execute(MERGE_BATCH, parameters).all()
    if len(rows) < len(batch):
        db.session.execute(RESEQUENCE_WINNERS, parameters)
    user.last_sequence_number += len(batch)
    user.record_count += sum(is_inserted for _, _, is_inserted in rows)

    applied_keys = {(record_type, record_id) for record_type, record_id, _ in rows}
    applied = [candidate for candidate in batch if candidate.key in applied_keys]
    if photo_ids := [candidate.key[1] for candidate in applied if candidate.deletes_photo]:
        delete_photo_files(user.id, photo_ids)
    return applied


def merge_records(user_id: UUID, raw_records: Sequence[object]) -> list[PushStatus]:
    """Merge `raw_records` in one transaction and return their statuses in the same order."""
    parsed = (parse_candidate(index, raw_record) for index, raw_record in enumerate(raw_records))
    candidates = [candidate for candidate in parsed if candidate]

    # The lock makes sequence numbers commit in increasing order, so a pull never skips one.
    user = lock_user(user_id)
    candidates = drop_over_quota(user, candidates)
    applied = merge_batch(user, drop_duplicates(candidates)) if candidates else []
    db.session.commit()

    statuses: list[PushStatus] = ["invalid"] * len(raw_records)
    for candidate in candidates:
        statuses[candidate.index] = "stale"
    for candidate in applied:
        statuses[candidate.index] = "applied"
    return statuses
