from flask_openapi import APIBlueprint
from sqlalchemy import select

from hen_record.errors import ErrorBody
from hen_record.extensions import db
from hen_record.schemas.messages import HealthResponse

blueprint = APIBlueprint("health", __name__, abp_responses=dict.fromkeys((422, 503), ErrorBody))


@blueprint.get("/health", operation_id="checkHealth", responses={200: HealthResponse})
def check_health() -> dict[str, str]:
    """Report whether the database answers."""
    db.session.execute(select(1))
    return {"status": "ok"}
