"""The store behind the app's fake billing. A customer stands for an Apple or Google account."""

from collections import defaultdict
from typing import cast
from uuid import uuid4

from fastapi import APIRouter, status
from pydantic import Field

from dev.fake_store.checkout import Order, issue_purchase_token, issue_signed_transaction
from dev.stand_ins.base import StandIn
from dev.stand_ins.google_play import GooglePlayStandIn
from radstand.billing.catalog import get_product
from radstand.billing.models import Store, StoreTransaction
from radstand.billing.plans import find_current_period
from radstand.resources import AppResources, Resources
from radstand.schemas import ApiModel


class Purchase(ApiModel):
    id: str
    product_id: str
    receipt: str


class Customer(ApiModel):
    unfinished_purchases: list[Purchase] = Field(default_factory=list)
    subscriptions: list[Purchase] = Field(default_factory=list)


async def find_replaced_period(resources: Resources, order: Order) -> StoreTransaction | None:
    async with resources.session_factory() as session:
        period = await find_current_period(session, order.account_id)
    is_plan = get_product(order.product_id).plan is not None
    return period if is_plan and period and period.store is order.store else None


def create_fake_store_router(stand_ins: dict[str, StandIn]) -> APIRouter:
    router = APIRouter(prefix="/dev/store/customers/{customer_id}")
    google_play = cast(GooglePlayStandIn, stand_ins["google-play"])
    customers: defaultdict[str, Customer] = defaultdict(Customer)

    @router.get("")
    async def get_customer(customer_id: str) -> Customer:
        return customers[customer_id]

    @router.post("/purchases")
    async def create_purchase(customer_id: str, order: Order, resources: AppResources) -> Purchase:
        replaced_period = await find_replaced_period(resources, order)
        if order.store is Store.APP_STORE:
            receipt = await issue_signed_transaction(resources, order, replaced_period)
        else:
            receipt = issue_purchase_token(google_play, order, replaced_period)
        purchase = Purchase(id=uuid4().hex, product_id=order.product_id, receipt=receipt)
        customers[customer_id].unfinished_purchases.append(purchase)
        if get_product(order.product_id).plan:
            customers[customer_id].subscriptions = [purchase]
        return purchase

    @router.post("/purchases/{purchase_id}/finish", status_code=status.HTTP_204_NO_CONTENT)
    async def finish_purchase(customer_id: str, purchase_id: str) -> None:
        customer = customers[customer_id]
        customer.unfinished_purchases = [
            purchase for purchase in customer.unfinished_purchases if purchase.id != purchase_id
        ]

    return router
