"""Reading an account's changes, one page at a time."""

from uuid import UUID

from sqlalchemy import text

from hen_record import limits
from hen_record.extensions import db

# PostgreSQL renders the whole `PullResponse`, which spares decoding and encoding each record here.
SELECT_PAGE = text("""
    WITH changes AS MATERIALIZED (
        SELECT sequence_number, json_build_object(
            'type', type,
            'id', id,
            'updatedAt', to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
            'deleted', data IS NULL,
            'data', data
        )::text AS document
        FROM records
        WHERE user_id = :user_id AND sequence_number > :since
        ORDER BY sequence_number
        LIMIT :max_records
    ), sized_changes AS (
        SELECT *, sum(octet_length(document)) OVER (ORDER BY sequence_number) AS running_bytes
        FROM changes
    ), page AS (
        SELECT
            coalesce(string_agg(document, ',' ORDER BY sequence_number), '') AS documents,
            coalesce(max(sequence_number), :since) AS page_cursor
        FROM sized_changes
        WHERE running_bytes <= :max_bytes
    )
    SELECT format(
        '{"records":[%s],"cursor":%s,"hasMore":%s}',
        documents,
        page_cursor,
        to_json(page_cursor < (
            SELECT coalesce(max(sequence_number), 0) FROM records WHERE user_id = :user_id
        ))
    )
    FROM page
""")


def render_page(user_id: UUID, since: int) -> str:
    """Return the JSON of the `PullResponse` that follows the cursor `since`."""
    parameters = {
        "user_id": user_id,
        "since": since,
        "max_records": limits.PULL_RECORDS,
        "max_bytes": limits.PULL_BYTES,
    }
    page: str = db.session.execute(SELECT_PAGE, parameters).scalar_one()
    return page
