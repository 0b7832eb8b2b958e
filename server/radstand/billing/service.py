"""Records purchases and refunds. Each function is idempotent and commits its own transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.billing.models import Store, StoreRefund, StoreTransaction
from radstand.billing.ownership import find_owner_id, list_related_transactions
from radstand.billing.plans import IS_REFUNDED, list_active_periods, update_user_plan
from radstand.billing.purchase import SubscriptionState, VerifiedPurchase
from radstand.database import acquire_advisory_lock
from radstand.error_codes import ErrorCode
from radstand.errors import ConflictError, ForbiddenError
from radstand.ledger.models import LedgerEntry, LedgerReason
from radstand.resources import Resources


async def lock_billing(session: AsyncSession) -> None:
    """Serialize billing writes. A row lock cannot: a purchase may have no row and no user yet."""
    await acquire_advisory_lock(session, "billing")


async def find_transaction(
    session: AsyncSession, store: Store, transaction_id: str
) -> StoreTransaction | None:
    query = select(StoreTransaction).filter_by(store=store, transaction_id=transaction_id)
    return (await session.scalars(query)).one_or_none()


async def is_refunded(session: AsyncSession, transaction: StoreTransaction) -> bool:
    query = select(StoreTransaction.id).where(StoreTransaction.id == transaction.id, IS_REFUNDED)
    return await session.scalar(query) is not None


def apply_subscription_state(transaction: StoreTransaction, state: SubscriptionState) -> None:
    if transaction.state_reported_at and state.reported_at <= transaction.state_reported_at:
        return
    transaction.subscription_id = state.subscription_id
    transaction.replaced_subscription_id = state.replaced_subscription_id
    transaction.renewal_plan = state.renewal_plan
    transaction.expires_at = state.expires_at
    transaction.access_ends_at = state.access_ends_at
    transaction.state_reported_at = state.reported_at


async def upsert_transaction(session: AsyncSession, purchase: VerifiedPurchase) -> StoreTransaction:
    transaction = await find_transaction(session, purchase.store, purchase.transaction_id)
    if transaction is None:
        transaction = StoreTransaction(
            store=purchase.store,
            transaction_id=purchase.transaction_id,
            product_id=purchase.product.id,
            plan=purchase.product.plan,
            credit_count=purchase.credit_count,
            purchased_at=purchase.purchased_at,
        )
        session.add(transaction)
    transaction.needs_acknowledgement = purchase.needs_acknowledgement
    if purchase.subscription:
        apply_subscription_state(transaction, purchase.subscription)
    await session.flush()
    return transaction


async def settle_credits(session: AsyncSession, transaction: StoreTransaction) -> int:
    """Post and return the difference between the transaction's value and its ledger entries."""
    reference = {"user_id": transaction.user_id, "reference_id": transaction.id}
    posted_count = await session.scalar(select(func.sum(LedgerEntry.delta)).filter_by(**reference))
    was_credited_to_deleted_user = transaction.was_credited and posted_count is None
    expected_count = 0 if await is_refunded(session, transaction) else transaction.credit_count
    delta = expected_count - (posted_count or 0)
    if delta == 0 or transaction.user_id is None or was_credited_to_deleted_user:
        return 0
    purchase_reason = LedgerReason.PLAN_MONTHLY if transaction.plan else LedgerReason.PACK
    reason = purchase_reason if delta > 0 else LedgerReason.REFUND
    session.add(LedgerEntry(delta=delta, reason=reason, **reference))
    transaction.was_credited = True
    return delta


async def settle_transactions(
    session: AsyncSession, transactions: Sequence[StoreTransaction]
) -> int:
    """Update the owners' plans and ledgers, and return the sum of the posted credits."""
    for user_id in {period.user_id for period in transactions if period.plan and period.user_id}:
        await update_user_plan(session, user_id)
    return sum([await settle_credits(session, transaction) for transaction in transactions])


async def validate_receipt(
    session: AsyncSession, transaction: StoreTransaction, sender_id: UUID
) -> None:
    subject = f"The purchase of product_id={transaction.product_id}"
    if transaction.user_id != sender_id:
        detail = f"{subject} does not belong to user_id={sender_id}"
        raise ForbiddenError(ErrorCode.PURCHASE_OF_OTHER_ACCOUNT, detail)
    if await is_refunded(session, transaction):
        raise ConflictError(ErrorCode.PURCHASE_REFUNDED, f"{subject} was refunded")
    # Google refunds a purchase that is never acknowledged. Any other payment is final.
    is_refusable = transaction.plan is not None and transaction.needs_acknowledgement
    if is_refusable and len(await list_active_periods(session, sender_id)) > 1:
        detail = f"user_id={sender_id} already has another subscription"
        raise ConflictError(ErrorCode.ALREADY_SUBSCRIBED, detail)


async def record_purchase(
    resources: Resources, purchase: VerifiedPurchase, sender_id: UUID | None
) -> int:
    """Return the number of credits added. sender_id is None for a report from the store."""
    async with resources.session_factory.begin() as session:
        await lock_billing(session)
        transaction = await upsert_transaction(session, purchase)
        related_transactions = await list_related_transactions(session, transaction)
        owner_id = await find_owner_id(session, purchase, related_transactions, sender_id)
        for related in related_transactions:
            related.user_id = related.user_id or owner_id
        if sender_id:
            await validate_receipt(session, transaction, sender_id)
        return await settle_transactions(session, related_transactions)


async def record_refund(resources: Resources, refund: StoreRefund) -> None:
    """Apply a refund or its reversal, unless a newer report is stored."""
    async with resources.session_factory.begin() as session:
        await lock_billing(session)
        stored_refund = await session.get(StoreRefund, (refund.store, refund.transaction_id))
        if stored_refund and refund.reported_at <= stored_refund.reported_at:
            return
        await session.merge(refund)
        if transaction := await find_transaction(session, refund.store, refund.transaction_id):
            await settle_transactions(session, [transaction])
