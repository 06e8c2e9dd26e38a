"""Request and response bodies, and header, path and query parameters."""

from typing import Literal

from pydantic import BaseModel, Field, SkipValidation

from hen_record import limits
from hen_record.schemas.base import Uuid, WireModel
from hen_record.schemas.records import SyncRecord

PushStatus = Literal["applied", "stale", "invalid"]


class CodeRequest(WireModel):
    email: str = Field(examples=["keeper@example.com"])


class VerifyRequest(CodeRequest):
    code: str = Field(examples=["123456"])


class VerifyResponse(WireModel):
    token: str
    user_id: Uuid


class SocketHeader(BaseModel):
    socket_id: str | None = Field(
        default=None,
        alias="X-Socket-Id",
        max_length=64,
        description="The caller's Socket.IO id. That socket gets no recordsChanged event.",
    )


class PushRequest(WireModel):
    # Each record is validated separately, so that an invalid one does not block the others.
    records: list[SkipValidation[SyncRecord]] = Field(max_length=limits.PUSH_RECORDS)


class PushResult(WireModel):
    type: str
    id: str
    status: PushStatus


class PushResponse(WireModel):
    results: list[PushResult] = Field(description="One result per record, in request order.")


class PullQuery(WireModel):
    since: int = Field(default=0, ge=0, le=2**53 - 1, description="The last cursor received.")


class PullResponse(WireModel):
    records: list[SyncRecord]
    cursor: int
    has_more: bool


class PhotoPath(WireModel):
    photo_id: Uuid


class UploadResponse(WireModel):
    remote_id: str


class HealthResponse(WireModel):
    status: Literal["ok"]
