from radstand.vehicle_names.families import find_model_family
from radstand.vehicle_names.makes import split_make

MAX_TITLE_WORD_COUNT = 12


def split_title(title: str) -> tuple[str, str]:
    """Return the make and model that a title names, or empty texts if it names no known make."""
    words = title.split()[:MAX_TITLE_WORD_COUNT]
    for start_index in range(len(words)):
        if title_parts := split_make(" ".join(words[start_index:])):
            make, model_text = title_parts
            return make.name, find_model_family(make, model_text) or model_text.partition(" ")[0]
    return "", ""
