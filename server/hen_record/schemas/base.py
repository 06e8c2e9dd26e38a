"""Field types and the base model that the other schemas share."""

from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

DATE_PATTERN = r"[0-9]{4}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = r"([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}"


class WireModel(BaseModel):
    """A model whose JSON keys are camelCase."""

    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True)


def check_date(value: str) -> str:
    date.fromisoformat(value)
    return value


def check_instant(value: str) -> str:
    datetime.fromisoformat(value)
    return value


# Dates and instants stay strings, so that they are returned exactly as sent. The fixed width
# also makes their lexical order chronological.
CalendarDate = Annotated[
    str,
    Field(pattern=f"^{DATE_PATTERN}$", json_schema_extra={"format": "date"}),
    AfterValidator(check_date),
]
Instant = Annotated[
    str,
    Field(pattern=f"^{DATE_PATTERN}T{TIME_PATTERN}Z$", json_schema_extra={"format": "date-time"}),
    AfterValidator(check_instant),
]
Uuid = Annotated[str, Field(pattern=r"^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$")]

# PostgreSQL stores neither NUL nor a lone surrogate. pydantic rejects the latter by itself.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
FreeText = Annotated[StorableText, Field(max_length=2_000)]
