from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import select

from radstand import csv_export
from radstand.csv_export import CsvColumn, CsvTable, encode_rows, format_cell, stream_csv
from radstand.users.models import User

EMAIL_TABLE = CsvTable(
    columns=[CsvColumn("E-Mail")],
    query=select(User.email),
    sort_columns=[User.plan, User.email, User.id],
)


async def read_csv(resources, table):
    return b"".join([chunk async for chunk in stream_csv(resources, table)])


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (None, ""),
        ("Müller-Lüdenscheid", "Müller-Lüdenscheid"),
        (84200, "84200"),
        (Decimal("41.2"), "41,2"),
        (Decimal("1234.50"), "1234,50"),
        (Decimal("-0.05"), "-0,05"),
        (date(2026, 3, 1), "01.03.2026"),
        (datetime(2026, 7, 31, 22, 30, tzinfo=UTC), "01.08.2026 00:30"),
    ],
)
def test_format_cell_uses_german_notation(value, expected_text):
    assert format_cell(value) == expected_text


@pytest.mark.parametrize("text", ["=1+1", "+49 89 123", "-Rabatt", "@home", "\t=1", " =1", "\r=1"])
def test_format_cell_escapes_formula_prefix(text):
    assert format_cell(text) == f"'{text}"


def test_encode_rows_quotes_delimiters_quotes_and_line_breaks():
    content = encode_rows([CsvColumn("Text")] * 5, [["a;b", '17" rim', "c\nd", "e\rf", 1]])

    assert content == b'"a;b";"17"" rim";"c\nd";"e\rf";1\r\n'


async def test_empty_export_has_bom_and_header(resources):
    assert await read_csv(resources, EMAIL_TABLE) == b"\xef\xbb\xbfE-Mail\r\n"


async def test_export_continues_across_batches(resources, monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 2)
    async with resources.session_factory.begin() as session:
        session.add_all(User(email=email) for email in "ecadb")

    content = await read_csv(resources, EMAIL_TABLE)

    assert content.decode("utf-8-sig").split() == ["E-Mail", "a", "b", "c", "d", "e"]
