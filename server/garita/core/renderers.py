from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer


class CamelCaseJsonRenderer(JSONRenderer):
    """The camel-case package's own renderer runs a regular expression for every key of every row of a list."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> Any:
        return super().render(camelize_keys(data), *args, **kwargs)


def camelize_keys(value: object) -> object:
    if isinstance(value, dict):
        return {camelize_key(key): camelize_keys(item) for key, item in value.items()}
    if isinstance(value, list):
        return [camelize_keys(item) for item in value]
    return value


@lru_cache(maxsize=1024)
def camelize_key(key: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, key))
