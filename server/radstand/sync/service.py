from radstand.database import get_current_time
from radstand.photos.deletion import delete_queued_files
from radstand.resources import Resources
from radstand.sync.pull import pull_page
from radstand.sync.push import PushOutcome, push_changes
from radstand.sync.registry import RECORD_TYPES, RecordsByType
from radstand.sync.schemas import SyncRequest, SyncResponse
from radstand.sync.spaces import compute_cursor_digest
from radstand.users.models import User
from radstand.versions.models import SyncedRow


def group_records(rows: list[SyncedRow]) -> RecordsByType:
    """Of several rows with the same type and id, the last one is kept."""
    unique_rows = {(type(row), row.id): row for row in rows}.values()
    return RecordsByType.model_validate(
        {
            record_type.name: [row for row in unique_rows if type(row) is record_type.model]
            for record_type in RECORD_TYPES
        }
    )


async def commit_push(resources: Resources, user: User, request: SyncRequest) -> PushOutcome:
    # The base versions of another epoch may have been assigned again, which would hide a conflict.
    if not request.changes or request.epoch not in {None, user.sync_epoch}:
        return PushOutcome()
    async with resources.session_factory.begin() as session:
        outcome = await push_changes(session, user, request)
    if any(change.values is None for change in request.changes):
        await delete_queued_files(resources)
    return outcome


async def exchange_changes(resources: Resources, user: User, request: SyncRequest) -> SyncResponse:
    outcome = await commit_push(resources, user, request)
    async with resources.session_factory.begin() as session:
        page = await pull_page(session, user.id, request)
        cursor_digest = await compute_cursor_digest(session, user.id)
    return SyncResponse(
        epoch=user.sync_epoch,
        cursor_digest=cursor_digest,
        results=outcome.results,
        records=group_records(outcome.unwritten_rows + page.rows),
        deletions=page.deletions,
        cursors=page.cursors,
        mileages=page.mileages,
        has_more=page.has_more,
        server_time=get_current_time(),
    )
