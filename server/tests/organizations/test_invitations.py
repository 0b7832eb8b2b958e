from tests.organizations.support import create_fleet_owner, invite_member, join_fleet
from tests.sync.support import pull_records


async def list_invitations(client):
    return (await client.get("/fleet")).json()["invitations"]


async def test_invitation_is_listed_after_sign_up(fleet, create_signed_in_client):
    invitation_id = await invite_member(fleet.admin, "Lena@Example.com")

    invitee = await create_signed_in_client(email="lena@example.com")

    assert await list_invitations(invitee) == [
        {"id": invitation_id, "organizationName": "Brandl GmbH", "role": "driver"}
    ]


async def test_invitation_gives_no_access_before_acceptance(fleet, client):
    await invite_member(fleet.admin, client.account.email, vehicleIds=[fleet.vehicle_id])

    assert await pull_records(client, "vehicle") == []


async def test_resend_sends_second_mail(fleet, mailer):
    invitation_id = await invite_member(fleet.admin, "lena@example.com")

    await fleet.admin.post(f"/fleet/invitations/{invitation_id}/resend")

    assert len(mailer.get_messages("lena@example.com")) == 2


async def test_invitation_is_not_stored_if_its_mail_is_rate_limited(fleet, client):
    for _ in range(5):
        invitation_id = await invite_member(fleet.admin, client.account.email)
        await fleet.admin.delete(f"/fleet/members/{invitation_id}")

    response = await fleet.admin.post("/fleet/invitations", json={"email": client.account.email})

    assert (response.status_code, await list_invitations(client)) == (429, [])


async def test_rate_limited_resend_keeps_invitation_time(fleet):
    path = f"/fleet/invitations/{await invite_member(fleet.admin, 'lena@example.com')}/resend"
    for _ in range(4):
        await fleet.admin.post(path)
    members = (await fleet.admin.get("/fleet/members")).json()

    await fleet.admin.post(path)

    assert (await fleet.admin.get("/fleet/members")).json() == members


async def test_withdrawn_invitation_cannot_be_accepted(fleet, client):
    invitation_id = await invite_member(fleet.admin, client.account.email)
    await fleet.admin.delete(f"/fleet/members/{invitation_id}")

    response = await client.post(f"/fleet/invitations/{invitation_id}/accept")

    assert response.status_code == 404


async def test_declined_invitation_is_deleted(fleet, client):
    invitation_id = await invite_member(fleet.admin, client.account.email)

    await client.post(f"/fleet/invitations/{invitation_id}/decline")

    assert await list_invitations(client) == []


async def test_member_cannot_be_invited_again(fleet):
    body = {"email": fleet.driver.account.email}

    response = await fleet.admin.post("/fleet/invitations", json=body)

    assert response.json()["code"] == "already_invited"


async def test_member_cannot_join_second_organization(fleet, create_signed_in_client):
    other_owner = await create_fleet_owner(create_signed_in_client)
    invitation_id = await invite_member(other_owner, fleet.driver.account.email)

    response = await fleet.driver.post(f"/fleet/invitations/{invitation_id}/accept")

    assert response.json()["code"] == "already_in_fleet"


async def test_returning_member_is_listed_once(fleet):
    await fleet.admin.delete(f"/fleet/members/{fleet.member_id}")

    await join_fleet(fleet.admin, fleet.driver, vehicleIds=[fleet.vehicle_id])

    members = (await fleet.admin.get("/fleet/members")).json()
    assert [
        (member["status"], member["vehicleIds"]) for member in members if member["role"] == "driver"
    ] == [("active", [fleet.vehicle_id])]


async def test_returning_member_keeps_name_if_invitation_has_none(fleet):
    await fleet.admin.delete(f"/fleet/members/{fleet.member_id}")

    await join_fleet(fleet.admin, fleet.driver)

    assert (await fleet.driver.get("/fleet")).json()["organization"]["memberName"] == "Jonas Weber"
