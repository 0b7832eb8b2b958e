from enum import StrEnum, auto
from typing import Literal

from radstand.research.models import ResearchKind
from radstand.research.schemas import PhotoAnalysisForm, ResearchState
from radstand.schemas import ApiModel
from radstand.vehicles.models import BodyType, FuelType, PaintColor
from radstand.versions.schemas import CalendarDate


class ScanForm(PhotoAnalysisForm):
    # True if the scan is to add a vehicle, so that the vehicle limit is checked before the charge.
    adds_vehicle: bool = False


class ScanField(StrEnum):
    """The JSON keys of ScannedVehicle."""

    MAKE = "make"
    MODEL = "model"
    YEAR = "year"
    ENGINE = "engine"
    FUEL_TYPE = "fuelType"
    POWER_KW = "powerKw"
    BODY_TYPE = "bodyType"
    PAINT_COLOR = "paintColor"
    HSN = "hsn"
    TSN = "tsn"
    VIN = "vin"
    PLATE = "plate"
    INSPECTION_DUE = "inspectionDue"


class TypeCodeStatus(StrEnum):
    CONFIRMED = auto()
    MISMATCH = auto()
    NOT_LISTED = auto()


class ScannedVehicle(ApiModel):
    make: str | None
    model: str | None
    year: int | None
    engine: str | None
    fuel_type: FuelType | None
    power_kw: int | None
    body_type: BodyType | None
    paint_color: PaintColor | None
    hsn: str | None
    tsn: str | None
    vin: str | None
    plate: str | None
    inspection_due: CalendarDate | None


class ScanResult(ApiModel):
    source: Literal["car", "registration_document"]
    # The index of the photo that shows the document.
    document_photo_index: int | None
    vehicle: ScannedVehicle
    doubtful_fields: list[ScanField]
    # None if the codes were not compared with the KBA table.
    type_code_status: TypeCodeStatus | None


class ScanResearch(ResearchState):
    kind: Literal[ResearchKind.SCAN]
    result: ScanResult | None
