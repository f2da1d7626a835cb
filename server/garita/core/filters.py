from typing import Any

from django.db.models import QuerySet
from django_filters import CharFilter

from garita.core.limits import MAX_SEARCH_LENGTH
from garita.core.search import build_search_condition


class SearchTextFilter(CharFilter):
    def __init__(self, field_name: str = "search_text", **kwargs: Any) -> None:
        super().__init__(field_name=field_name, max_length=MAX_SEARCH_LENGTH, **kwargs)

    def filter(self, queryset: QuerySet[Any], value: str) -> QuerySet[Any]:
        return queryset.filter(build_search_condition(value, self.field_name))
