"""Checking and storing photo files."""

from io import BytesIO
from uuid import UUID

from PIL.Image import DecompressionBombError
from PIL.JpegImagePlugin import JpegImageFile
from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from hen_record import limits
from hen_record.accounts import lock_user
from hen_record.errors import ApiError
from hen_record.extensions import db
from hen_record.models import PhotoFile, Record


def check_jpeg(content: bytes) -> None:
    """Raise a 422 unless `content` is a complete JPEG within the dimension limit."""
    try:
        with JpegImageFile(BytesIO(content)) as image:
            if max(image.size) > limits.PHOTO_EDGE_PIXELS:
                raise DecompressionBombError
            # Only decoding detects truncation. At the smallest scale it needs little memory.
            image.draft(None, (1, 1))
            image.load()
    except DecompressionBombError as error:
        message = f"The long edge exceeds {limits.PHOTO_EDGE_PIXELS} pixels."
        raise ApiError(422, "invalid_photo", message) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "invalid_photo", "The body is not a complete JPEG.") from error


def store_photo_file(user_id: UUID, photo_id: str, content: bytes) -> None:
    """Store `content` unchanged as the file of the live photo record `photo_id`."""
    check_jpeg(content)
    lock_user(user_id)
    record = db.session.get(Record, (user_id, "photo", photo_id))
    if record is None or record.data is None:
        raise ApiError(404, "not_found", "No live photo record has this photoId.")

    other_files_bytes = db.session.execute(
        select(func.coalesce(func.sum(func.octet_length(PhotoFile.content)), 0)).where(
            PhotoFile.user_id == user_id, PhotoFile.photo_id != photo_id
        )
    ).scalar_one()
    if other_files_bytes + len(content) > limits.ACCOUNT_PHOTO_BYTES:
        raise ApiError(413, "photo_quota_exceeded", "This backup has no room for more photos.")

    statement = insert(PhotoFile).values(user_id=user_id, photo_id=photo_id, content=content)
    db.session.execute(
        statement.on_conflict_do_update(
            constraint="pk_photo_files", set_={"content": statement.excluded.content}
        )
    )
    db.session.commit()


def read_photo_file(user_id: UUID, photo_id: str) -> bytes:
    photo_file = db.session.get(PhotoFile, (user_id, photo_id))
    if photo_file is None:
        raise ApiError(404, "not_found", "No photo file has this photoId.")
    return photo_file.content


def delete_photo_files(user_id: UUID, photo_ids: list[str]) -> None:
    db.session.execute(
        delete(PhotoFile).where(PhotoFile.user_id == user_id, PhotoFile.photo_id.in_(photo_ids))
    )
