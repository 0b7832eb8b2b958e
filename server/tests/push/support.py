from datetime import datetime

import time_machine

from radstand.german_time import GERMAN_TIME_ZONE
from tests.sync.support import Installation, build_change, pull_records

PHONE_TOKEN = "ExponentPushToken[phone]"
TABLET_TOKEN = "ExponentPushToken[tablet]"


async def register_device(client, push_token=PHONE_TOKEN, language="en"):
    body = {"pushToken": push_token, "platform": "ios"}
    return await client.post("/devices", json=body, headers={"Accept-Language": language})


async def update_vehicle(client, **values):
    """Update the only vehicle that client can access."""
    (vehicle,) = await pull_records(client, "vehicle")
    fields = {"id": vehicle["id"], "baseVersion": vehicle["version"]}
    change = build_change("vehicle", vehicle | values, **fields)
    assert await Installation(client).push_change(change) == "accepted"


def set_clock(german_time):
    return time_machine.travel(
        datetime.fromisoformat(german_time).replace(tzinfo=GERMAN_TIME_ZONE).timestamp()
    )


async def run_job(job, resources, german_time):
    with set_clock(german_time):
        await job(resources)


def list_sent_values(stand_ins, field):
    return [message[field] for message in stand_ins["expo-push"].messages]
