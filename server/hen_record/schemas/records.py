"""The eight record types that phones sync."""

from typing import Annotated, Any, Literal, Self

from pydantic import ConfigDict, Field, model_validator

from hen_record.schemas.base import CalendarDate, FreeText, Instant, StorableText, Uuid, WireModel

ChoreKind = Literal["runClean", "bedding", "predatorCheck"]
PixelCount = Annotated[int, Field(ge=1, le=65_535)]


def mark_all_keys_required(schema: dict[str, Any]) -> None:
    """Document the canonical form, which has every key. An omitted nullable key reads as null."""
    schema["required"] = list(schema["properties"])


class StrictModel(WireModel):
    # An unknown key makes the record invalid: dropping it would silently lose a newer app's data.
    model_config = ConfigDict(strict=True, extra="forbid", json_schema_extra=mark_all_keys_required)


class HenData(StrictModel):
    name: Annotated[StorableText, Field(min_length=1, max_length=40)]
    breed: Annotated[StorableText, Field(max_length=80)] | None = None
    hatch_date: CalendarDate | None = None
    temperament: Literal["calm", "friendly", "bossy", "flighty", "broody"] | None = None
    temperament_note: FreeText | None = None
    note: FreeText | None = None
    status: Literal["active", "deceased", "rehomed"]
    status_date: CalendarDate | None = None
    created_at: Instant


class ObservationData(StrictModel):
    hen_id: Uuid
    at: Instant
    date: CalendarDate
    comb_colour: Literal["brightRed", "pink", "pale", "purpleDark", "scabbed"] | None = None
    comb_note: FreeText | None = None
    weight_g: Annotated[int, Field(ge=20, le=10_000)] | None = None
    moult_stage: Literal["none", "starting", "heavy", "regrowing"] | None = None
    crop_state: Literal["emptyAm", "soft", "hard", "squishySour"] | None = None
    note: FreeText | None = None


class EggRecordData(StrictModel):
    hen_id: Uuid
    date: CalendarDate
    count: Annotated[int, Field(ge=1, le=3)]
    soft_shell: bool
    double_yolk: bool
    abnormal: bool
    note: FreeText | None = None


class HealthEntryData(StrictModel):
    hen_id: Uuid
    date: CalendarDate
    symptom_code: Annotated[StorableText, Field(max_length=64)] | None = None
    text: FreeText
    vet_flag: bool
    status: Literal["open", "resolved"]
    resolved_at: CalendarDate | None = None


class CareEntryData(StrictModel):
    hen_id: Uuid
    type: Literal["feed", "treat", "dustBath"]
    date: CalendarDate
    item: FreeText | None = None
    amount: FreeText | None = None


class CoopTaskData(StrictModel):
    kind: ChoreKind
    interval_days: Annotated[int, Field(ge=1, le=90)]


class CoopLogData(StrictModel):
    kind: ChoreKind
    date: CalendarDate
    note: FreeText | None = None


class PhotoData(StrictModel):
    owner_type: Literal["hen", "observation"]
    owner_id: Uuid
    taken_at: Instant
    width: PixelCount
    height: PixelCount


class BaseRecord(StrictModel):
    type: str
    id: Uuid
    updated_at: Instant
    deleted: bool
    data: StrictModel | None = None

    @model_validator(mode="after")
    def check_tombstone(self) -> Self:
        if self.deleted != (self.data is None):
            raise ValueError("data must be null if and only if deleted is true")
        return self


class HenRecord(BaseRecord):
    type: Literal["hen"]
    data: HenData | None = None


class ObservationRecord(BaseRecord):
    type: Literal["observation"]
    data: ObservationData | None = None


class EggRecord(BaseRecord):
    type: Literal["eggRecord"]
    data: EggRecordData | None = None


class HealthEntryRecord(BaseRecord):
    type: Literal["healthEntry"]
    data: HealthEntryData | None = None


class CareEntryRecord(BaseRecord):
    type: Literal["careEntry"]
    data: CareEntryData | None = None


class CoopTaskRecord(BaseRecord):
    type: Literal["coopTask"]
    id: ChoreKind
    data: CoopTaskData | None = None

    @model_validator(mode="after")
    def check_id(self) -> Self:
        if self.data and self.data.kind != self.id:
            raise ValueError("id must equal data.kind")
        return self


class CoopLogRecord(BaseRecord):
    type: Literal["coopLog"]
    data: CoopLogData | None = None


class PhotoRecord(BaseRecord):
    type: Literal["photo"]
    data: PhotoData | None = None


SyncRecord = Annotated[
    HenRecord
    | ObservationRecord
    | EggRecord
    | HealthEntryRecord
    | CareEntryRecord
    | CoopTaskRecord
    | CoopLogRecord
    | PhotoRecord,
    Field(discriminator="type"),
]
