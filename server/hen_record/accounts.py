"""Users and their bearer tokens."""

from uuid import UUID

from flask import g, request
from flask_jwt_extended import decode_token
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


def decode_user_id(token: object) -> UUID | None:
    """Return the user id in `token`, or None if it is not a valid token."""
    if not isinstance(token, str) or not token.isascii():
        return None
    try:
        return UUID(decode_token(token)["sub"])
    except (JWTExtendedException, PyJWTError):
        return None


def require_token() -> None:
    """Refuse the request unless its token is valid. The token's user may have been deleted."""
    # The header parsers of Flask-JWT-Extended and Werkzeug both raise on some malformed values.
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    g.user_id = decode_user_id(token) if scheme.lower() == "bearer" else None
    if g.user_id is None:
        raise UnauthorizedError


def require_user() -> None:
    """Refuse the request unless its token is valid and the token's user exists."""
    require_token()
    if not is_existing_user(g.user_id):
        raise UnauthorizedError


def is_existing_user(user_id: UUID) -> bool:
    return bool(db.session.scalar(select(exists().where(User.id == user_id))))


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
