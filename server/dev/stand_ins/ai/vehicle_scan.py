from dev.stand_ins.ai.request import AiRequest
from radstand.database import get_current_time
from radstand.vehicle_scans.prompt import ScanReply
from radstand.vehicle_scans.schemas import ScanField
from radstand.vehicles.models import BodyType, FuelType, PaintColor


def build_vehicle_scan_reply(request: AiRequest) -> ScanReply:
    return ScanReply(
        source="registration_document",
        document_photo_index=0,
        make="VOLKSWAGEN, VW",
        model="GOLF",
        year=2017,
        engine=request.translate("1.4 TSI (sample)", "1.4 TSI (Beispiel)"),
        fuel_type=FuelType.PETROL,
        power_kw=92,
        body_type=BodyType.HATCHBACK,
        paint_color=PaintColor.BLUE,
        hsn="0603",
        type_code="BVM000123",
        vin="WVWZZZAUZHW000417",
        plate="M-RS 417",
        inspection_month=f"05/{get_current_time().year + 1}",
        uncertain_fields=[ScanField.VIN],
    )
