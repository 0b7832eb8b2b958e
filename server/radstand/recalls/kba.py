"""Finds a car's campaigns in the KBA export."""

from radstand.recalls.cars import Car
from radstand.recalls.kba_export import KbaExport
from radstand.recalls.kba_rows import KbaRow
from radstand.recalls.name_matching import match_model_names, suggest_models
from radstand.recalls.schemas import Recall, RecallMatch, RecallSource, RecallSourceStatus
from radstand.recalls.sources import SourceResult
from radstand.vehicle_names.families import find_model_family, split_model_words
from radstand.vehicle_names.makes import MAKES, find_related_make
from radstand.vehicle_names.words import find_similar_names, normalize_name

# Model cells that leave open which models are affected; "U. W." means "and others".
UNSPECIFIED_MODEL_KEYS = {"", "UW", "UA", "ALLE", "ALLEMODELLE", "DIVERSE", "VERSCHIEDENE"}

RowsByModel = dict[str, list[KbaRow]]


def search_kba_export(export: KbaExport | None, car: Car) -> SourceResult:
    if export is None:
        return SourceResult(RecallSource.KBA, RecallSourceStatus.UNAVAILABLE)
    kba_make = export.get("".join(car.make_words))
    rows_by_model = dict(kba_make.rows_by_model) if kba_make else {}
    for name, rows in find_related_make_rows(export, car).items():
        rows_by_model[name] = rows_by_model.get(name, []) + rows
    matches = match_model_names(car, rows_by_model)
    unspecified_matches = match_unspecified_models(car, rows_by_model)
    is_known_model = bool(matches or car.family)
    recalls = select_recalls(
        rows_by_model, unspecified_matches | matches if is_known_model else {}, car.year
    )
    if matches or recalls:
        status, suggestions = RecallSourceStatus.OK, []
    elif kba_make:
        status = RecallSourceStatus.MODEL_NOT_LISTED
        suggestions = suggest_models(car, rows_by_model.keys() - unspecified_matches)
    else:
        status, suggestions = RecallSourceStatus.MAKE_NOT_LISTED, suggest_makes(export, car)
    manufacturer_url = kba_make.most_common_url if kba_make else None
    return SourceResult(RecallSource.KBA, status, recalls, suggestions, manufacturer_url)


def find_related_make_rows(export: KbaExport, car: Car) -> RowsByModel:
    """Return the rows of a parent or sister make that can name the car: SEAT BORN."""
    make = car.make
    related_make = find_related_make(make) if make else None
    if make is None or related_make is None or normalize_name(related_make.name) not in export:
        return {}
    shared_keys = {"", *car.model_words[:1], *map(normalize_name, make.models)}
    return {
        name: rows
        for name, rows in export[normalize_name(related_make.name)].rows_by_model.items()
        if normalize_name(name) not in UNSPECIFIED_MODEL_KEYS
        and normalize_name(find_model_family(related_make, name) or "") in shared_keys
    }


def match_unspecified_models(car: Car, rows_by_model: RowsByModel) -> dict[str, RecallMatch]:
    return {
        name: RecallMatch.RELATED_MODEL
        for name in rows_by_model
        if "".join(split_model_words(car.make, name)) in UNSPECIFIED_MODEL_KEYS
    }


def select_recalls(
    rows_by_model: RowsByModel, matches: dict[str, RecallMatch], year: int
) -> list[Recall]:
    """Return each campaign once, with its most certain match."""
    recalls_by_id: dict[str, Recall] = {}
    for name, name_match in matches.items():
        for row in rows_by_model[name]:
            # Owners state the year of first registration, which can follow the year of production.
            if not row.includes_year(year) and not row.includes_year(year - 1):
                continue
            match = name_match if row.includes_year(year) else RecallMatch.PREVIOUS_YEAR
            recall = row.recall
            if match is RecallMatch.EXACT:
                recalls_by_id[recall.campaign_id] = recall
            elif recall.campaign_id not in recalls_by_id:
                recalls_by_id[recall.campaign_id] = recall.model_copy(update={"match": match})
    return list(recalls_by_id.values())


def suggest_makes(export: KbaExport, car: Car) -> list[str]:
    if car.make:
        return []
    names_by_spelling = {
        spelling: make.name
        for make in MAKES
        for spelling in (make.name, make.full_name, *make.aliases)
    } | {kba_make.name: kba_make.name for kba_make in export.values()}
    spellings = find_similar_names(" ".join(car.make_words), names_by_spelling)
    return list(dict.fromkeys(names_by_spelling[spelling] for spelling in spellings))
