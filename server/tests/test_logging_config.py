import pytest
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from radstand.error_codes import ErrorCode
from radstand.errors import NotFoundError
from radstand.logging_config import RedactingFormatter
from radstand.users.models import User
from radstand.users.schemas import Account

EMAIL = "anna@example.com"


def format_error(error):
    return RedactingFormatter().formatException((type(error), error, error.__traceback__))


@pytest.fixture
async def duplicate_email_error(resources):
    with pytest.raises(IntegrityError) as error_info:
        async with resources.session_factory.begin() as session:
            session.add_all([User(email=EMAIL), User(email=EMAIL)])
    return error_info.value


def test_database_error_omits_row_values(duplicate_email_error):
    assert EMAIL not in format_error(duplicate_email_error)


def test_database_error_names_constraint(duplicate_email_error):
    assert "constraint=uq_users_email" in format_error(duplicate_email_error)


def test_validation_error_names_field_without_its_input():
    with pytest.raises(ValidationError) as error_info:
        Account(id=EMAIL, email=EMAIL, plan="free")

    last_line = format_error(error_info.value).splitlines()[-1]

    assert last_line == "ValidationError: model=Account field=('id',) type=uuid_parsing"


def test_builtin_error_omits_message():
    assert format_error(KeyError(EMAIL)).endswith("KeyError: message omitted")


def test_application_error_keeps_message():
    error = NotFoundError(ErrorCode.NOT_FOUND, "photo_id=1 has no file")

    assert format_error(error).endswith("NotFoundError: photo_id=1 has no file")
