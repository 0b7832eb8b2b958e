from radstand.schemas import ApiModel


class LegalDetails(ApiModel):
    """The operator's details for the imprint and the privacy notice. Every value is public."""

    operator_name: str | None = None
    address: str | None = None
    email: str | None = None
    phone: str | None = None
    representative: str | None = None
    register_entry: str | None = None
    vat_id: str | None = None
    data_protection_officer: str | None = None
    supervisory_authority: str | None = None
    hosting_provider: str | None = None
    mail_provider: str | None = None
    ai_provider: str | None = None
