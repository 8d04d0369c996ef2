from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from kalitka.clips.models import ExportFailureReason, ExportState
from kalitka.core.pagination import Page
from kalitka.core.schemas import Instant, RequestSchema, ResponseSchema

WholeSecond = Annotated[Instant, AfterValidator(lambda instant: instant.replace(microsecond=0))]


class CreateExportRequest(RequestSchema):
    camera_id: UUID
    start: WholeSecond = Field(alias="from")
    end: WholeSecond = Field(alias="to")


class ClipExport(ResponseSchema):
    id: UUID
    camera_id: UUID
    camera_name: str
    snapshot_url: str = Field(description="The camera's current picture.")
    start: datetime = Field(alias="from")
    end: datetime = Field(alias="to")
    state: ExportState
    failure_reason: ExportFailureReason | None
    file_url: str | None
    size_bytes: int | None
    missing_seconds: int | None = Field(description="How much of the range the file lacks.")
    created_at: datetime
    expires_at: datetime | None


class ClipExportPage(Page[ClipExport]):
    """Newest first."""
