from typing import Literal

from pydantic import Field

from radstand.ai.prompt import Prompt
from radstand.ai.schemas import AiName, AiReply
from radstand.vehicle_scans.schemas import ScanField
from radstand.vehicles.models import BodyType, FuelType, PaintColor

INSTRUCTIONS = """\
You identify vehicles for drivers in Germany. The photos should show one car, or its registration \
document (Zulassungsbescheinigung Teil I). Set source to registration_document if any photo shows \
such a document, to car if they show only a car, and otherwise to other with every field null. \
documentPhotoIndex is the index, from 0, of the photo with the document's technical data.

From a registration document, copy character by character:
- make: field D.1. model: the trade name in D.3, not the internal codes in D.2.
- year: the year of first registration in field B.
- hsn: field 2.1, with leading zeros. typeCode: all of field 2.2.
- vin: field E, without the check digit in field 3.
- plate: field A, with a hyphen after the district code, as in M-AB 123.
- inspectionMonth: the next inspection (Nächste HU) as MM/YYYY; the latest one if there are stamps.
- powerKw: the number before the slash in P.2/P.4. fuelType: P.3, where "ext.aufl." means \
plug_in_hybrid. paintColor: field R. bodyType: field 5 and what you know of the model.
- engine: the usual name for the displacement in P.1 and that power, such as 1.4 TSI.
Never read the holder's name and address (fields C.1.1 to C.1.3), a document number or the \
security code, and never put them in any field.

From a car, identify the most prominent one by its badges, lights and shape. model is the model \
name without the make. year is the middle of that generation's or facelift's production period. \
Give engine, fuelType and powerKw only if a badge or the model itself tells them. Leave hsn, \
typeCode, vin, plate and inspectionMonth null.

uncertainFields lists each field that was blurred, hidden or guessed; use tsn for typeCode."""


class ScanReply(AiReply):
    source: Literal["car", "registration_document", "other"]
    document_photo_index: int | None
    make: AiName
    model: AiName
    year: int | None
    engine: AiName
    fuel_type: FuelType | None
    power_kw: int | None
    body_type: BodyType | None
    paint_color: PaintColor | None
    hsn: AiName
    type_code: AiName
    vin: AiName
    plate: AiName
    inspection_month: AiName
    uncertain_fields: list[ScanField] = Field(max_length=50)


SCAN_PROMPT = Prompt("vehicle_scan", INSTRUCTIONS, ScanReply)
