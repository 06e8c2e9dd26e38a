import schemathesis
from hypothesis import HealthCheck, Phase, settings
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

# The coverage phase alone would take half a minute, and the other tests check the bounds.
config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text() == render_openapi(), "run python -m hen_record.export_openapi"


@schema.parametrize()
@settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, live_server, phone):
    case.call_and_validate(
        base_url=live_server.url,
        headers={"Authorization": f"Bearer {phone.token}"},
        checks=RESPONSE_CHECKS,
    )
