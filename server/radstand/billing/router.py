from datetime import timedelta

from fastapi import APIRouter, status

from radstand.auth.dependencies import CurrentUser
from radstand.billing.app_store.service import apply_notification, redeem_transaction
from radstand.billing.catalog import PRODUCTS
from radstand.billing.google_play.client import create_client
from radstand.billing.google_play.service import redeem_purchase_token
from radstand.billing.models import Store
from radstand.billing.plans import find_current_period
from radstand.billing.schemas import (
    AppStoreNotification,
    BillingOverview,
    ReceiptConfirmation,
    StoreReceipt,
)
from radstand.rate_limits.service import RateLimit, enforce_rate_limit
from radstand.resources import AppResources, DatabaseSession

router = APIRouter(prefix="/billing", tags=["billing"])

RECEIPTS_PER_USER = RateLimit("receipts_per_user", max_requests=120, window=timedelta(hours=1))


@router.get("")
async def get_billing_overview(user: CurrentUser, session: DatabaseSession) -> BillingOverview:
    period = await find_current_period(session, user.id)
    return BillingOverview(products=PRODUCTS, subscription=period)


@router.post("/receipt")
async def redeem_store_receipt(
    body: StoreReceipt, user: CurrentUser, resources: AppResources
) -> ReceiptConfirmation:
    await enforce_rate_limit(resources, RECEIPTS_PER_USER, str(user.id))
    if body.store is Store.APP_STORE:
        credit_count = await redeem_transaction(resources, body.receipt, user.id)
    else:
        client = await create_client(resources)
        credit_count = await redeem_purchase_token(client, body.product_id, body.receipt, user.id)
    return ReceiptConfirmation(added_credit_count=credit_count)


@router.post("/app-store/notifications", status_code=status.HTTP_204_NO_CONTENT)
async def receive_app_store_notification(
    body: AppStoreNotification, resources: AppResources
) -> None:
    await apply_notification(resources, body.signed_payload)
