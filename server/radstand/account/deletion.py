from sqlalchemy import delete, select

from radstand.auth.models import VerificationCode
from radstand.memberships.models import IS_INVITED, Membership, Organization
from radstand.photos.deletion import delete_queued_files, queue_directory_deletion
from radstand.resources import Resources
from radstand.users.models import User
from radstand.vehicles.models import Vehicle


async def delete_user(resources: Resources, user: User) -> None:
    """Delete the user, their organization, and the rows and photo files of both."""
    async with resources.session_factory.begin() as session:
        personal_vehicles = await session.scalars(
            select(Vehicle).where(Vehicle.owner_id == user.id)
        )
        fleet_vehicles = await session.scalars(
            select(Vehicle).join(Organization).where(Organization.owner_id == user.id)
        )
        for vehicle in [*personal_vehicles, *fleet_vehicles]:
            queue_directory_deletion(session, vehicle)
        # Sign-in codes and open invitations refer to the address, so no cascade reaches them.
        await session.execute(delete(VerificationCode).where(VerificationCode.email == user.email))
        await session.execute(
            delete(Membership).where(Membership.invite_email == user.email, IS_INVITED)
        )
        await session.execute(delete(User).where(User.id == user.id))
    await delete_queued_files(resources)
