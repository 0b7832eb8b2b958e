from sqlalchemy.orm import Mapped, mapped_column

from radstand.database import Base


class TypeCode(Base):
    """One HSN/TSN pair, with the names as the KBA publishes them."""

    __tablename__ = "type_codes"

    hsn: Mapped[str] = mapped_column(primary_key=True)
    tsn: Mapped[str] = mapped_column(primary_key=True)
    manufacturer: Mapped[str]
    trade_name: Mapped[str | None]
    edition_year: Mapped[int]
