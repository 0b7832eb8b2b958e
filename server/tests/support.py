from sqlalchemy import delete

from radstand.users.models import User


def get_error(response):
    return response.status_code, response.json()["code"]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def delete_user(resources, client):
    async with resources.session_factory.begin() as session:
        await session.execute(delete(User).where(User.id == client.account.id))
