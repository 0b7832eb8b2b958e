"""The parts of the Android Publisher API's responses that the server reads."""

from uuid import UUID

from pydantic import AliasChoices, AliasPath, AwareDatetime, BaseModel, Field

from radstand.schemas import ApiModel

ACCOUNT_ID_KEY = "obfuscatedExternalAccountId"


class TokenResponse(BaseModel):
    access_token: str


class ProductOfferDetails(ApiModel):
    quantity: int = 1
    consumption_state: str | None = None


class ProductLineItem(ApiModel):
    product_id: str
    product_offer_details: ProductOfferDetails


class ProductPurchase(ApiModel):
    state: str = Field(validation_alias=AliasPath("purchaseStateContext", "purchaseState"))
    product_line_item: list[ProductLineItem] = Field(min_length=1)
    buyer_id: UUID | None = Field(default=None, validation_alias=ACCOUNT_ID_KEY)
    test_purchase_context: dict[str, object] | None = None


class SubscriptionLineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None
    latest_successful_order_id: str | None = None
    is_renewing: bool = Field(
        default=False, validation_alias=AliasPath("autoRenewingPlan", "autoRenewEnabled")
    )
    deferred_product_id: str | None = Field(
        default=None, validation_alias=AliasPath("deferredItemReplacement", "productId")
    )


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[SubscriptionLineItem]
    linked_purchase_token: str | None = None
    # An empty object marks a test purchase.
    test_purchase: dict[str, object] | None = None
    buyer_id: UUID | None = Field(
        default=None,
        validation_alias=AliasChoices(
            AliasPath("externalAccountIdentifiers", ACCOUNT_ID_KEY),
            AliasPath(
                "outOfAppPurchaseContext", "expiredExternalAccountIdentifiers", ACCOUNT_ID_KEY
            ),
        ),
    )


class VoidedPurchase(ApiModel):
    purchase_token: str
    order_id: str | None = None
    voided_at: AwareDatetime = Field(validation_alias="voidedTimeMillis")


class VoidedPurchasePage(ApiModel):
    voided_purchases: list[VoidedPurchase] = Field(default_factory=list)
    next_page_token: str | None = Field(
        default=None, validation_alias=AliasPath("tokenPagination", "nextPageToken")
    )
