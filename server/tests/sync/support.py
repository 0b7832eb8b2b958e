from itertools import count
from uuid import uuid4

GOLF_VALUES = {"make": "Volkswagen", "model": "Golf", "year": 2019}

change_numbers = count(1)


def build_change(record_type, values, **fields):
    """values=None is a deletion. fields override id, baseVersion, updatedAt or changeNumber."""
    return {
        "type": record_type,
        "id": str(uuid4()),
        "changeNumber": next(change_numbers),
        "values": values,
        **fields,
    }


def build_field_values(vehicle_id):
    return {"vehicleId": vehicle_id, "label": "Oil", "type": "text", "value": "5W-30"}


class Installation:
    """One device of the client's account, with its own id and cursors."""

    def __init__(self, client):
        self.client = client
        self.id = str(uuid4())
        self.cursors = []

    async def sync_changes(self, *changes, **fields):
        """fields add epoch or spaceIds to the request."""
        body = {"installationId": self.id, "cursors": self.cursors, "changes": changes}
        response = await self.client.post("/sync", json=body | fields)
        page = response.raise_for_status().json()
        self.cursors = page["cursors"]
        return page

    async def push_change(self, change):
        """Return the rejection reason, or else the status."""
        (result,) = (await self.sync_changes(change))["results"]
        return result["rejectionReason"] or result["status"]


async def seed_record(client, record_type, values):
    change = build_change(record_type, values)
    outcome = await Installation(client).push_change(change)
    assert outcome == "accepted", f"record_type={record_type} has outcome={outcome}"
    return change["id"]


async def seed_vehicle(client, **values):
    return await seed_record(client, "vehicle", GOLF_VALUES | values)


async def pull_records(client, record_type):
    """Return every record of record_type that a new device receives."""
    installation = Installation(client)
    records = []
    while True:
        page = await installation.sync_changes()
        records += page["records"][record_type]
        if not page["hasMore"]:
            return records


async def get_mileage_km(client, vehicle_id):
    page = await Installation(client).sync_changes()
    mileages = {mileage["vehicleId"]: mileage["highestMileageKm"] for mileage in page["mileages"]}
    return mileages[vehicle_id]
