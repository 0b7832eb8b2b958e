from radstand.diary_imports.schemas import MAX_VALUE_LENGTH, ImportRowError, RowErrorCode
from radstand.diary_imports.tables import Cell


class RowError(Exception):
    """A cell prevents the import of its row."""

    def __init__(self, code: RowErrorCode, cell: Cell) -> None:
        super().__init__(code)
        self.code = code
        self.cell = cell

    def build_report(self, row_number: int) -> ImportRowError:
        return ImportRowError(
            row_number=row_number,
            column_name=self.cell.column_name[:MAX_VALUE_LENGTH],
            value=self.cell.text[:MAX_VALUE_LENGTH],
            code=self.code,
        )
