from flask import Response, g, jsonify
from flask_openapi import APIBlueprint

from hen_record.accounts import BEARER_SECURITY, require_user
from hen_record.errors import ErrorBody
from hen_record.live_updates import emit_records_changed
from hen_record.pull import render_page
from hen_record.push import merge_records
from hen_record.schemas.messages import (
    PullQuery,
    PullResponse,
    PushRequest,
    PushResponse,
    SocketHeader,
)

blueprint = APIBlueprint(
    "sync",
    __name__,
    url_prefix="/sync",
    abp_security=BEARER_SECURITY,
    abp_responses=dict.fromkeys((401, 422, 503), ErrorBody),
)
blueprint.before_request(require_user)


def get_string_field(raw_record: object, name: str) -> str:
    """Return a field of an unvalidated record, or "" if it is absent or not a string."""
    value = raw_record.get(name) if isinstance(raw_record, dict) else None
    return value if isinstance(value, str) else ""


@blueprint.post("/push", operation_id="pushRecords", responses={200: PushResponse, 413: ErrorBody})
def push_records(header: SocketHeader, body: PushRequest) -> Response:
    """Merge records into the account."""
    statuses = merge_records(g.user_id, body.records)
    if "applied" in statuses:
        emit_records_changed(g.user_id, header.socket_id)
    return jsonify(
        results=[
            {
                "type": get_string_field(record, "type"),
                "id": get_string_field(record, "id"),
                "status": status,
            }
            for record, status in zip(body.records, statuses, strict=True)
        ]
    )


@blueprint.get("/pull", operation_id="pullRecords", responses={200: PullResponse})
def pull_records(query: PullQuery) -> Response:
    """Return the next page of records that changed after a cursor."""
    return Response(render_page(g.user_id, query.since), mimetype="application/json")
