import asyncio

import pytest
from sqlalchemy import select

from dev.stand_ins.type_codes import build_edition
from radstand.type_codes.jobs import import_type_codes
from radstand.type_codes.kba_client import TypeCodeSourceError
from radstand.type_codes.models import TypeCode

GOLF = ["0603", "AAA", "VOLKSWAGEN-VW", "GOLF"]
POLO = ["0603", "AAB", "VOLKSWAGEN-VW", "POLO"]


@pytest.fixture
def source(stand_ins):
    stand_ins["type-codes"].rows = build_edition(2024, [GOLF])
    return stand_ins["type-codes"]


async def get_trade_names(resources):
    async with resources.session_factory() as session:
        return list(await session.scalars(select(TypeCode.trade_name)))


async def test_import_reads_every_page(resources, source):
    source.rows = build_edition(2024, [["0603", f"{tsn:03}", "VW", "GOLF"] for tsn in range(501)])

    await import_type_codes(resources)

    assert len(await get_trade_names(resources)) == 501


async def test_newer_edition_replaces_table(resources, source):
    await import_type_codes(resources)
    source.rows += build_edition(2025, [POLO])

    await import_type_codes(resources)

    assert await get_trade_names(resources) == ["POLO"]


async def test_current_edition_is_not_downloaded_again(resources, source):
    await import_type_codes(resources)
    source.requests.clear()

    await import_type_codes(resources)

    assert {request.url.params.get("returnCountOnly") for request in source.requests} == {"true"}


async def test_incomplete_download_keeps_previous_edition(resources, source):
    await import_type_codes(resources)
    source.rows += build_edition(2025, [POLO, GOLF])
    source.max_page_size = 1

    with pytest.raises(TypeCodeSourceError, match="row_count=1, expected_count=2"):
        await import_type_codes(resources)

    assert await get_trade_names(resources) == ["GOLF"]


async def test_error_body_fails_import(resources, source):
    source.run_query = lambda _: {"error": {"code": 499}}

    with pytest.raises(TypeCodeSourceError, match="499"):
        await import_type_codes(resources)


async def test_concurrent_imports_store_each_pair_once(resources, source):
    await asyncio.gather(import_type_codes(resources), import_type_codes(resources))

    assert await get_trade_names(resources) == ["GOLF"]
