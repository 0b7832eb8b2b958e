import logging
from uuid import UUID

from sqlalchemy import update

from radstand.billing.catalog import get_product
from radstand.billing.google_play.client import GooglePlayClient
from radstand.billing.google_play.purchases import fetch_pack, fetch_subscription
from radstand.billing.models import StoreTransaction
from radstand.billing.purchase import VerifiedPurchase
from radstand.billing.service import record_purchase
from radstand.errors import ApiError

logger = logging.getLogger(__name__)


async def acknowledge_purchase(
    client: GooglePlayClient, purchase: VerifiedPurchase, token: str
) -> None:
    """Prevent Google's automatic refund after three days. The polling job retries a failure."""
    product_id = purchase.product.id
    path = (
        f"subscriptions/{product_id}/tokens/{token}:acknowledge"
        if purchase.subscription
        else f"products/{product_id}/tokens/{token}:consume"
    )
    try:
        await client.send_request("POST", path)
    except ApiError as error:
        logger.warning("Acknowledging product_id=%s failed: %s", product_id, error.detail)
        return
    async with client.resources.session_factory.begin() as session:
        await session.execute(
            update(StoreTransaction)
            .filter_by(store=purchase.store, transaction_id=purchase.transaction_id)
            .values(needs_acknowledgement=False)
        )


async def redeem_purchase_token(
    client: GooglePlayClient, product_id: str, token: str, sender_id: UUID | None
) -> int:
    """Return the number of credits added. product_id only selects the endpoint to read."""
    fetch_purchase = fetch_subscription if get_product(product_id).plan else fetch_pack
    purchase = await fetch_purchase(client, token)
    added_credit_count = await record_purchase(client.resources, purchase, sender_id)
    if purchase.needs_acknowledgement:
        await acknowledge_purchase(client, purchase, token)
    return added_credit_count
