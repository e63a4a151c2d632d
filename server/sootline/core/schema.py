"""drf-spectacular postprocessing hooks."""

from typing import Any

Schema = dict[str, Any]

ERROR_COMPONENTS: Schema = {
    "ErrorItem": {
        "type": "object",
        "properties": {
            "code": {"type": "string", "description": "Stable identifier of the cause."},
            "detail": {"type": "string"},
            "attr": {"type": "string", "nullable": True, "description": "Path of the field."},
        },
        "required": ["code", "detail", "attr"],
    },
    "ErrorResponse": {
        "type": "object",
        "properties": {
            "type": {
                "type": "string",
                "enum": ["validation_error", "client_error", "server_error"],
            },
            "errors": {"type": "array", "items": {"$ref": "#/components/schemas/ErrorItem"}},
        },
        "required": ["type", "errors"],
    },
}


def require_response_fields(result: Schema, **kwargs: object) -> Schema:
    """Mark every field of a response component as required, since a response omits none.

    Request components are separate, so `readOnly` carries no information and is removed.
    """
    for name, component in result["components"].get("schemas", {}).items():
        if "properties" in component and not name.endswith("Request"):
            component["required"] = list(component["properties"])
            for field in component["properties"].values():
                field.pop("readOnly", None)
    return result


def add_error_responses(result: Schema, **kwargs: object) -> Schema:
    """Declare the one error shape as the default response of every operation."""
    result["components"].setdefault("schemas", {}).update(ERROR_COMPONENTS)
    result["components"]["responses"] = {
        "Error": {
            "description": "Any 4xx or 5xx response.",
            "content": {
                "application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}
            },
        }
    }
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
