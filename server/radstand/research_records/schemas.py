from typing import Annotated

from pydantic import Field, RootModel

from radstand.common_issues.schemas import CommonIssuesResearch
from radstand.holiday_checks.schemas import HolidayCheckResearch
from radstand.invoices.schemas import InvoiceResearch
from radstand.price.schemas import PriceResearch
from radstand.vehicle_scans.schemas import ScanResearch
from radstand.warning_lights.schemas import WarningLightResearch


class ResearchRecord(RootModel[object]):
    root: Annotated[
        ScanResearch
        | HolidayCheckResearch
        | InvoiceResearch
        | PriceResearch
        | WarningLightResearch
        | CommonIssuesResearch,
        Field(discriminator="kind"),
    ]
