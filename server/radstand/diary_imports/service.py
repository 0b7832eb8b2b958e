from radstand.diary_imports.csv_file import decode_file
from radstand.diary_imports.dates import detect_date_order
from radstand.diary_imports.entries import EntryReader
from radstand.diary_imports.formats.detection import read_tables
from radstand.diary_imports.formats.spreadsheet import list_unread_column_names
from radstand.diary_imports.row_errors import RowError
from radstand.diary_imports.schemas import (
    MAX_VALUE_LENGTH,
    ImportAssumption,
    ImportedEntry,
    ImportFormat,
    ImportOptions,
    ImportPreview,
    ImportRowError,
)
from radstand.diary_imports.tables import Field, Table


def resolve_date_order(options: ImportOptions, tables: list[Table]) -> ImportOptions:
    """All tables of a file share one date order."""
    date_texts = (text for table in tables for text in table.read_texts(Field.DATE))
    date_order = options.date_order or detect_date_order(date_texts)
    return options.model_copy(update={"date_order": date_order})


def build_preview(content: bytes, options: ImportOptions) -> ImportPreview:
    """Return an entry or an error for every data row of the selected vehicle."""
    import_format, tables = read_tables(decode_file(content))
    options = resolve_date_order(options, tables)
    entries: list[ImportedEntry] = []
    errors: list[ImportRowError] = []
    assumptions: set[ImportAssumption] = set()
    vehicle_names: set[str] = set()
    for table in tables:
        reader = EntryReader(table, options, assumptions)
        for row in table.rows:
            vehicle_name = table.read_text(row, Field.VEHICLE)[:MAX_VALUE_LENGTH]
            vehicle_names.add(vehicle_name)
            if options.vehicle_name and vehicle_name not in ("", options.vehicle_name):
                continue
            try:
                entries.append(reader.read_entry(row))
            except RowError as error:
                errors.append(error.build_report(row.number))
    is_spreadsheet = import_format is ImportFormat.SPREADSHEET
    return ImportPreview(
        format=import_format,
        entries=sorted(entries, key=lambda entry: entry.row_number),
        errors=sorted(errors, key=lambda error: error.row_number),
        assumptions=sorted(assumptions),
        vehicle_names=sorted(vehicle_names - {""}),
        unread_column_names=list_unread_column_names(tables) if is_spreadsheet else [],
    )
