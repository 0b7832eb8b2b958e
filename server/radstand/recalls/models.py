from sqlalchemy.orm import Mapped

from radstand.versions.models import VehicleScopedRow


class RecallRepair(VehicleScopedRow):
    """Marks a campaign as repaired. Two offline devices can each add a row for one campaign."""

    __tablename__ = "recall_repairs"

    campaign_id: Mapped[str]
