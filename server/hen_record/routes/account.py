from flask import Response, g
from flask_openapi import APIBlueprint

from hen_record.accounts import BEARER_SECURITY, delete_user, require_token
from hen_record.errors import ErrorBody
from hen_record.extensions import db
from hen_record.sign_in import delete_sign_in_rows

blueprint = APIBlueprint(
    "account",
    __name__,
    url_prefix="/account",
    abp_security=BEARER_SECURITY,
    abp_responses=dict.fromkeys((401, 422, 503), ErrorBody),
)
# Not require_user: a phone that lost the response must be able to repeat the deletion.
blueprint.before_request(require_token)


@blueprint.delete("/data", operation_id="deleteAccountData", responses={204: None})
def delete_account_data() -> Response:
    """Delete the account and everything stored for it."""
    if email := delete_user(g.user_id):
        delete_sign_in_rows(email)
    db.session.commit()
    return Response(status=204)
