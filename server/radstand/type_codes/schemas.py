from radstand.schemas import ApiModel


class TypeCandidate(ApiModel):
    make: str
    model: str | None


class TypeCodeLookup(ApiModel):
    """candidates is empty for an unknown pair, and has several items for a list of names."""

    candidates: list[TypeCandidate]
