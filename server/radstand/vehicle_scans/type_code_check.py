"""Compares a scanned HSN/TSN pair with the KBA table."""

from radstand.errors import ServiceUnavailableError
from radstand.resources import Resources
from radstand.type_codes.schemas import TypeCandidate
from radstand.type_codes.service import find_candidates
from radstand.vehicle_names.families import find_model_family
from radstand.vehicle_names.makes import find_make
from radstand.vehicle_names.words import normalize_name
from radstand.vehicle_scans.schemas import ScanField, ScannedVehicle, ScanResult, TypeCodeStatus

UNASSIGNED_TSN = "000"

DOUBTFUL_FIELDS = {
    TypeCodeStatus.CONFIRMED: [],
    TypeCodeStatus.NOT_LISTED: [ScanField.HSN, ScanField.TSN],
    TypeCodeStatus.MISMATCH: [ScanField.MAKE, ScanField.MODEL, ScanField.HSN, ScanField.TSN],
}


def build_model_key(make_name: str, model: str) -> str:
    make = find_make(make_name)
    family = find_model_family(make, model) if make else None
    return normalize_name(family or model)


def matches_candidate(vehicle: ScannedVehicle, candidate: TypeCandidate) -> bool:
    """A name that either side lacks is no contradiction."""
    if vehicle.make and normalize_name(vehicle.make) != normalize_name(candidate.make):
        return False
    if not vehicle.model or not candidate.model:
        return True
    scanned_key = build_model_key(candidate.make, vehicle.model)
    listed_key = build_model_key(candidate.make, candidate.model)
    return scanned_key.startswith(listed_key) or listed_key.startswith(scanned_key)


def apply_candidates(result: ScanResult, candidates: list[TypeCandidate]) -> ScanResult:
    """Set the status, and take a make or model that was not read from the table."""
    vehicle = result.vehicle
    matches = [candidate for candidate in candidates if matches_candidate(vehicle, candidate)]
    status = TypeCodeStatus.MISMATCH if candidates else TypeCodeStatus.NOT_LISTED
    if matches:
        status = TypeCodeStatus.CONFIRMED
        make, model = vehicle.make or matches[0].make, vehicle.model or matches[0].model
        vehicle = vehicle.model_copy(update={"make": make, "model": model})
    doubtful_fields = {*result.doubtful_fields, *DOUBTFUL_FIELDS[status]}
    if len(matches) > 1 and not result.vehicle.model:
        doubtful_fields.add(ScanField.MODEL)
    return result.model_copy(
        update={
            "vehicle": vehicle,
            "type_code_status": status,
            "doubtful_fields": sorted(doubtful_fields),
        }
    )


async def check_type_codes(resources: Resources, result: ScanResult) -> ScanResult:
    hsn, tsn = result.vehicle.hsn, result.vehicle.tsn
    if not hsn or not tsn or tsn == UNASSIGNED_TSN:
        return result
    try:
        async with resources.session_factory() as session:
            candidates = await find_candidates(session, hsn, tsn)
    except ServiceUnavailableError:
        return result
    return apply_candidates(result, candidates)
