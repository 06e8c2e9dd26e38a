from flask import Response, request
from flask_jwt_extended import create_access_token
from flask_openapi import APIBlueprint

from hen_record import sign_in
from hen_record.errors import ErrorBody
from hen_record.schemas.messages import CodeRequest, VerifyRequest, VerifyResponse

blueprint = APIBlueprint(
    "auth",
    __name__,
    url_prefix="/auth",
    abp_responses=dict.fromkeys((413, 422, 503), ErrorBody),
)


@blueprint.post("/code", operation_id="requestCode", responses={204: None, 429: ErrorBody})
def request_code(body: CodeRequest) -> Response:
    """Send a sign-in code. The response is the same for known and unknown addresses."""
    sign_in.issue_code(sign_in.normalise_email(body.email), request.remote_addr or "")
    return Response(status=204)


@blueprint.post(
    "/verify", operation_id="verifyCode", responses={200: VerifyResponse, 401: ErrorBody}
)
def verify_code(body: VerifyRequest) -> dict[str, str]:
    """Exchange a sign-in code for a bearer token."""
    email = sign_in.normalise_email(body.email)
    user_id = str(sign_in.redeem_code(email, sign_in.normalise_code(body.code)))
    return {"token": create_access_token(user_id), "userId": user_id}
