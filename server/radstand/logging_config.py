import logging
import logging.config
import traceback
from typing import Any

import httpx
import psycopg
from pydantic import ValidationError

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"


def describe_error(error: BaseException) -> str:
    """Omit a library's message: PostgreSQL's quotes the row, and Pydantic's quotes the input."""
    if type(error).__module__.startswith("radstand."):
        return str(error)
    if isinstance(error, psycopg.OperationalError) and error.sqlstate is None:
        # A connection failure, whose message names only the host, database and role.
        return " ".join(str(error).split())
    if isinstance(error, psycopg.Error):
        fields = error.diag
        return (
            f"sqlstate={fields.sqlstate} table={fields.table_name} "
            f"column={fields.column_name} constraint={fields.constraint_name}"
        )
    if isinstance(error, ValidationError):
        first_error = error.errors()[0]
        return f"model={error.title} field={first_error['loc']} type={first_error['type']}"
    if isinstance(error, httpx.HTTPStatusError):
        return f"host={error.request.url.host} status_code={error.response.status_code}"
    if isinstance(error, OSError):
        return f"errno={error.errno}"
    return "message omitted"


def format_error_chain(error: BaseException) -> str:
    cause = error.__cause__ if error.__suppress_context__ else error.__context__
    formatted_cause = f"{format_error_chain(cause)}\n\n" if cause else ""
    frames = "".join(traceback.format_tb(error.__traceback__))
    summary = f"{type(error).__name__}: {describe_error(error)}"
    return f"{formatted_cause}Traceback (most recent call last):\n{frames}{summary}"


class RedactingFormatter(logging.Formatter):
    def formatException(self, ei: Any) -> str:
        _, error, _ = ei
        return format_error_chain(error)


def configure_logging() -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter, "fmt": LOG_FORMAT}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            # httpx logs each request URL at INFO, including purchase tokens.
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "radstand": {"level": "INFO"},
                # uvicorn's own handlers would write exception messages and IP addresses.
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )
