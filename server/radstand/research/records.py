from typing import Annotated

from pydantic import Field, RootModel

from radstand.common_issues.schemas import CommonIssuesResearch
from radstand.invoices.schemas import InvoiceResearch
from radstand.price.schemas import PriceResearch
from radstand.warning_lights.schemas import WarningLightResearch


class ResearchRecord(RootModel[object]):
    root: Annotated[
        InvoiceResearch | PriceResearch | WarningLightResearch | CommonIssuesResearch,
        Field(discriminator="kind"),
    ]
