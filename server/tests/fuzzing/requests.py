"""Builds a request for an operation of the OpenAPI schema."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

from radstand.sync.registry import RECORD_TYPES

VALUES_SCHEMAS = {
    record_type.name: record_type.values_schema.model_json_schema()
    for record_type in RECORD_TYPES
    if record_type.values_schema
}
DELETION_PROBABILITY = 0.1


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    operation: dict


def list_routes(openapi_schema):
    """Return the routes that delete records last, so that the others find those records."""
    routes = [
        Route(method.upper(), path, operation)
        for path, operations in openapi_schema["paths"].items()
        for method, operation in operations.items()
    ]
    return sorted(
        routes,
        key=lambda route: (route.method == "DELETE", route.path == "/sync", -len(route.path)),
    )


def encode_value(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


def list_fields(values):
    """Return (name, value) pairs, with one pair for each item of a list."""
    return [
        (name, item)
        for name, value in values.items()
        for item in (value if isinstance(value, list) else [value])
        if item is not None
    ]


def generate_parameters(generator, route, location):
    parameters = [item for item in route.operation.get("parameters", []) if item["in"] == location]
    return generator.generate_object(
        {
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }
    )


def generate_url(generator, route):
    path_values = generate_parameters(generator, route, "path")
    segments = {name: quote(encode_value(value), safe="") for name, value in path_values.items()}
    fields = list_fields(generate_parameters(generator, route, "query"))
    query = urlencode([(name, encode_value(value)) for name, value in fields])
    return f"{route.path.format(**segments)}?{query}"


def generate_change(generator, type_name):
    """The OpenAPI schema leaves a change's values untyped, so they follow the record's schema."""
    schema = VALUES_SCHEMAS.get(type_name)
    is_deletion = schema is None or generator.random.random() < DELETION_PROBABILITY
    record_ids = [generator.generate_id(), *generator.known_values.get(f"{type_name}Id", [])]
    return {
        "type": type_name,
        "id": generator.random.choice(record_ids),
        "changeNumber": 1,
        "baseVersion": generator.random.randint(0, 3),
        "values": None if is_deletion else generator.generate_object(schema),
    }


def generate_body_options(generator, route):
    match route.operation.get("requestBody", {}).get("content"):
        case {"application/json": {"schema": schema}}:
            body = generator.generate_object(schema)
            if route.path == "/sync":
                body["changes"] = [generate_change(generator, item.name) for item in RECORD_TYPES]
            # The json option of httpx rejects NaN and lone surrogates.
            return {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}
        case {"multipart/form-data": {"schema": schema}}:
            parts = [
                (name, ("upload" if isinstance(value, bytes) else None, encode_value(value)))
                for name, value in list_fields(generator.generate_object(schema))
            ]
            return {"files": parts}
        case _:
            return {}


def generate_request(generator, route):
    """Return the arguments of httpx.AsyncClient.request."""
    url = generate_url(generator, route)
    return {"method": route.method, "url": url, **generate_body_options(generator, route)}
