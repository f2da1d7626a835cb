from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "message"],
    "properties": {
        "code": {"type": "string", "description": "The value that clients branch on."},
        "message": {"type": "string", "description": "Text for the user, in the language of Accept-Language."},
        "fields": {"type": "object", "additionalProperties": {"type": "array", "items": {"type": "string"}}},
    },
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Add the error body to every operation of the OpenAPI document `result`."""
    result["components"]["schemas"]["Error"] = ERROR_SCHEMA
    result["components"]["responses"] = {
        "Error": {
            "description": "The request was refused.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
        },
    }
    for operations in result["paths"].values():
        for operation in operations.values():
            for status in ("4XX", "503"):
                operation["responses"][status] = {"$ref": "#/components/responses/Error"}
    return result
