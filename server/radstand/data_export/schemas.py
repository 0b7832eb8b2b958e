from radstand.schemas import ApiModel


class ExportSummary(ApiModel):
    vehicle_count: int
    diary_entry_count: int
    research_count: int
    photo_count: int
    photo_byte_count: int
