"""Users and their bearer tokens."""

from uuid import UUID

from flask import g
from flask_jwt_extended import get_jwt_identity, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, exists, select

from hen_record.errors import ApiError
from hen_record.extensions import db
from hen_record.models import User

BEARER_SECURITY: list[dict[str, list[str]]] = [{"bearer": []}]


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = "Please sign in again to carry on backing up."
        super().__init__(401, "unauthorized", message, {"WWW-Authenticate": "Bearer"})


def require_token() -> None:
    """Refuse the request unless its token is valid. The token's user may have been deleted."""
    try:
        verify_jwt_in_request()
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthorizedError from error
    g.user_id = UUID(get_jwt_identity())


def require_user() -> None:
    """Refuse the request unless its token is valid and the token's user exists."""
    require_token()
    if not is_existing_user(g.user_id):
        raise UnauthorizedError


def is_existing_user(user_id: UUID) -> bool:
    # Not the request's session, which would hold a pooled connection during a slow upload.
    with db.engine.connect() as connection:
        return bool(connection.scalar(select(exists().where(User.id == user_id))))


def lock_user(user_id: UUID) -> User:
    """Return the user, with its row locked until the transaction ends."""
    user = db.session.get(User, user_id, with_for_update=True)
    if user is None:
        raise UnauthorizedError
    return user


def get_or_create_user(email: str) -> User:
    """Return the user of `email`. The caller holds that address's lock."""
    user = db.session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email)
        db.session.add(user)
        db.session.flush()
    return user


def delete_user(user_id: UUID) -> str | None:
    """Delete the user with its records and photos. Return its address, or None if it is absent."""
    return db.session.scalar(delete(User).where(User.id == user_id).returning(User.email))
