"""Generates values for a JSON schema: mostly valid ones, so that requests pass validation."""

from dataclasses import dataclass
from random import Random
from uuid import UUID

INVALID_VALUE_PROBABILITY = 0.03
KNOWN_VALUE_PROBABILITY = 0.85
MAX_INTEGER = 2**63

PLAIN_TEXTS = ["Golf", "0", "-"]
METACHARACTER_TEXTS = ["%_\\", "'\"; --", "=1+1", "<b>{0}</b>", "a\r\nb", "../..", "([*"]
UNICODE_TEXTS = ["ß" * 100, "🚗", "İǅﬃ", "²", "٣٤"]
INVISIBLE_TEXTS = ["\u0301", "\u200b", "\u202eflog", "\x1b\x7f", "\uffff"]
TEXTS = PLAIN_TEXTS + METACHARACTER_TEXTS + UNICODE_TEXTS + INVISIBLE_TEXTS
STRINGS_BY_FORMAT = {
    "date": ["2026-03-02", "2024-02-29", "1886-01-01", "2199-12-31", "0001-01-01", "9999-12-31"],
    "date-time": [
        "2026-03-02T10:00:00Z",
        "1900-01-02T00:00:00+23:59",
        "9998-12-30T23:59:59.999999-23:59",
    ],
    "email": [
        "anna@example.com",
        "Anna Weber <anna@example.com>",
        "jürgen@müller.example.com",
        "=?utf-8?q?a=0Ab?=@example.com",
        "a'%+{}|@example.com",
    ],
}
INVALID_NUMBERS = [None, True, -1, 1.5, 2**31, -(2**63), 10**400, float("inf"), float("nan")]
INVALID_TEXTS = ["", " ", "a\x00b", "\ud800", "9" * 5000, "x" * 20_000]
INVALID_CONTAINERS = [[], [[]], [None], {}, {"\x00": {}}]
INVALID_DATES = ["2026-02-30", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
INVALID_VALUES = INVALID_NUMBERS + INVALID_TEXTS + INVALID_CONTAINERS + INVALID_DATES


@dataclass(frozen=True)
class ValueGenerator:
    random: Random
    # The targets of $ref, by schema name.
    definitions: dict
    # Ids of stored records and values that match a pattern, by property name.
    known_values: dict

    def generate_value(self, schema, name=""):
        if "$ref" in schema:
            return self.generate_value(self.definitions[schema["$ref"].split("/")[-1]], name)
        if "anyOf" in schema:
            return self.generate_value(self.random.choice(schema["anyOf"]), name)
        if self.random.random() < INVALID_VALUE_PROBABILITY:
            return self.random.choice(INVALID_VALUES)
        if schema.get("type") == "object":
            return self.generate_object(schema)
        if schema.get("type") == "array":
            item_count = self.random.randint(schema.get("minItems", 0), 2)
            return [self.generate_value(schema["items"], name) for _ in range(item_count)]
        if name in self.known_values and self.random.random() < KNOWN_VALUE_PROBABILITY:
            return self.random.choice(self.known_values[name])
        return self.random.choice(self.list_scalar_values(schema))

    def generate_object(self, schema):
        if "$ref" in schema:
            return self.generate_object(self.definitions[schema["$ref"].split("/")[-1]])
        return {
            name: self.generate_value(property_schema, name)
            for name, property_schema in schema.get("properties", {}).items()
            if name in schema.get("required", []) or self.random.choice([True, False])
        }

    def generate_id(self):
        return str(UUID(int=self.random.getrandbits(128)))

    def list_scalar_values(self, schema):
        match schema:
            case {"const": value}:
                return [value]
            case {"enum": values}:
                return values
            case {"type": "null"}:
                return [None]
            case {"type": "boolean"}:
                return [True, False]
            case {"type": "integer" | "number"}:
                minimum = int(schema.get("minimum", 0))
                maximum = int(
                    schema.get("maximum", schema.get("exclusiveMaximum", MAX_INTEGER) - 1)
                )
                return [minimum, minimum + 1, maximum, self.random.randint(minimum, maximum)]
            case {"format": "uuid"}:
                return [self.generate_id()]
            case {"format": string_format}:
                return STRINGS_BY_FORMAT[string_format]
            case _:
                return [*TEXTS, "9" * schema.get("maxLength", 100)]
