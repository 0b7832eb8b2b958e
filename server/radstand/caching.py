from fastapi import Response


async def forbid_caching(response: Response) -> None:
    """Keep tokens and records out of a phone's HTTP cache, which is an unencrypted file.

    A route that returns its own Response must set the header itself.
    """
    response.headers["Cache-Control"] = "no-store"
