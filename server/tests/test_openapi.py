import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from hen_record.export_openapi import OPENAPI_PATH, render_openapi

RESPONSE_CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text() == render_openapi(), "run python -m hen_record.export_openapi"


# Not SCHEMA.parametrize(): its tests share one node id, of which pytest-xdist runs only one.
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(
    max_examples=50,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
@given(data=strategies.data())
def test_generated_request_gets_a_documented_response(live_server, phone, operation, data):
    valid_or_invalid_cases = strategies.one_of(
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    data.draw(valid_or_invalid_cases).call_and_validate(
        base_url=live_server.url,
        headers={"Authorization": f"Bearer {phone.token}"},
        checks=RESPONSE_CHECKS,
    )
