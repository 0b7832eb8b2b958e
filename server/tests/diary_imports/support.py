from radstand.diary_imports.schemas import ImportOptions
from radstand.diary_imports.service import build_preview


def preview_lines(*lines, **options):
    return build_preview("\r\n".join(lines).encode(), ImportOptions(**options))


def list_values(preview, field_name):
    return [entry.model_dump(mode="json")[field_name] for entry in preview.entries]


def list_error_codes(preview):
    return [error.code for error in preview.errors]
