"""The products on sale. Both stores use the same ids, and set the prices."""

from radstand.billing.errors import InvalidReceiptError
from radstand.billing.schemas import Product
from radstand.users.models import Plan

# Plans are in ascending order of rank.
PRODUCTS = [
    Product(id="credits_5", credit_count=5, plan=None),
    Product(id="credits_15", credit_count=15, plan=None),
    Product(id="credits_50", credit_count=50, plan=None),
    Product(id="personal_pro_monthly", credit_count=10, plan=Plan.PERSONAL_PRO),
    Product(id="business_monthly", credit_count=20, plan=Plan.BUSINESS),
    Product(id="business_pro_monthly", credit_count=30, plan=Plan.BUSINESS_PRO),
]


def get_product(product_id: str) -> Product:
    for product in PRODUCTS:
        if product.id == product_id:
            return product
    raise InvalidReceiptError(f"product_id={product_id} is not in the catalog")


def get_product_rank(product_id: str) -> int:
    return PRODUCTS.index(get_product(product_id))
