from flask import Response, g, request
from flask_openapi import APIBlueprint
from werkzeug.exceptions import RequestEntityTooLarge

from hen_record import limits
from hen_record.accounts import BEARER_SECURITY, require_user
from hen_record.errors import ErrorBody
from hen_record.live_updates import emit_records_changed
from hen_record.photos import read_photo_file, store_photo_file
from hen_record.schemas.messages import PhotoPath, SocketHeader, UploadResponse

JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}

blueprint = APIBlueprint(
    "media",
    __name__,
    url_prefix="/media",
    abp_security=BEARER_SECURITY,
    abp_responses=dict.fromkeys((401, 404, 422, 503), ErrorBody),
)
blueprint.before_request(require_user)


def read_photo_body() -> bytes:
    # Werkzeug truncates a chunked body at the maximum, so one extra byte reveals an excess.
    request.max_content_length = limits.PHOTO_BYTES + 1
    content = request.get_data()
    if len(content) > limits.PHOTO_BYTES:
        raise RequestEntityTooLarge
    return content


@blueprint.put(
    "/<photoId>",
    operation_id="uploadPhoto",
    request_body={"content": JPEG_CONTENT, "required": True},
    responses={200: UploadResponse, 413: ErrorBody},
)
def upload_photo(header: SocketHeader, path: PhotoPath) -> dict[str, str]:
    """Store the JPEG file of a live photo record."""
    store_photo_file(g.user_id, path.photo_id, read_photo_body())
    emit_records_changed(g.user_id, header.socket_id)
    return {"remoteId": path.photo_id}


@blueprint.get(
    "/<photoId>", operation_id="downloadPhoto", responses={200: {"content": JPEG_CONTENT}}
)
def download_photo(path: PhotoPath) -> Response:
    """Return a photo's JPEG file exactly as it was uploaded."""
    return Response(read_photo_file(g.user_id, path.photo_id), mimetype="image/jpeg")
