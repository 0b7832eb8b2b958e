from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import Text, literal, select

from radstand import csv_export
from radstand.csv_export import CsvTable, format_column, stream_csv
from radstand.users.models import User

EMAIL_TABLE = CsvTable(
    titles=["E-Mail"],
    query=select(User.email),
    sort_columns=[User.plan, User.email, User.id],
)


async def read_csv(resources, table):
    return b"".join([chunk async for chunk in stream_csv(resources, table)])


async def format_value(resources, value):
    async with resources.session_factory() as session:
        return await session.scalar(select(format_column(literal(value))))


@pytest.mark.parametrize(
    ("value", "expected_text"),
    [
        (84200, "84200"),
        (Decimal("41.2"), "41,2"),
        (Decimal("1234.50"), "1234,50"),
        (Decimal("-0.05"), "-0,05"),
        (date(2026, 3, 1), "01.03.2026"),
        (datetime(2026, 7, 31, 22, 30, tzinfo=UTC), "01.08.2026 00:30"),
    ],
)
async def test_value_has_german_notation(resources, value, expected_text):
    assert await format_value(resources, value) == expected_text


@pytest.mark.parametrize("text", ["=1+1", "+49 89 123", "-Rabatt", "@home", "\t=1", " =1"])
async def test_formula_prefix_is_escaped(resources, text):
    assert await format_value(resources, text) == f'"\'{text}"'


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Müller-Lüdenscheid", '"Müller-Lüdenscheid"'),
        ("a;b", '"a;b"'),
        ('17" rim', '"17"" rim"'),
        ("c\nd", '"c\nd"'),
        ("\r=1", '"\'\r=1"'),
    ],
)
async def test_text_is_quoted(resources, text, expected_text):
    assert await format_value(resources, text) == expected_text


@pytest.mark.usefixtures("client")
async def test_null_is_an_empty_cell(resources):
    table = CsvTable(["A", "B"], select(literal(None, Text), User.plan), [User.id])

    assert await read_csv(resources, table) == b'\xef\xbb\xbfA;B\r\n;"free"\r\n'


async def test_empty_export_has_bom_and_header(resources):
    assert await read_csv(resources, EMAIL_TABLE) == b"\xef\xbb\xbfE-Mail\r\n"


async def test_export_continues_across_batches(resources, monkeypatch):
    monkeypatch.setattr(csv_export, "BATCH_SIZE", 2)
    async with resources.session_factory.begin() as session:
        session.add_all(User(email=email) for email in "ecadb")

    content = await read_csv(resources, EMAIL_TABLE)

    assert content.decode("utf-8-sig").split() == ["E-Mail", '"a"', '"b"', '"c"', '"d"', '"e"']
