from dataclasses import dataclass


@dataclass(frozen=True)
class PushText:
    title: str
    body: str


def format_vehicle_name(nickname: str | None, make: str, model: str) -> str:
    """A nickname with a digit can be a plate or a VIN, which must not reach the push services."""
    if nickname and not any(character.isdigit() for character in nickname):
        return nickname
    repeats_make = f"{model} ".lower().startswith(f"{make} ".lower())
    return model if repeats_make else f"{make} {model}"
