from io import BytesIO
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser

from garita.core.errors import MalformedRequestError, PayloadTooLargeError
from garita.core.limits import MAX_JSON_BYTES


class BoundedJsonParser(CamelCaseJSONParser):
    """Parses UTF-8 JSON of at most MAX_JSON_BYTES."""

    def parse(self, stream: IO[bytes], media_type: str | None = None, parser_context: object = None) -> Any:
        body = stream.read(MAX_JSON_BYTES + 1)
        if len(body) > MAX_JSON_BYTES:
            raise PayloadTooLargeError
        try:
            return super().parse(BytesIO(body))
        except RecursionError as error:
            raise MalformedRequestError from error
