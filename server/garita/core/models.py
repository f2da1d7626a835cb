import uuid
from typing import Any

from django.db import models

from garita.core.search import build_search_text


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class SearchableModel(UuidModel):
    """Keeps `search_text` current on save. Call `update_search_text` before a bulk write."""

    search_text = models.TextField(editable=False, default="")

    class Meta:
        abstract = True

    def save(self, **kwargs: Any) -> None:  # type: ignore[override]
        update_fields = kwargs.get("update_fields")
        if update_fields is None or "search_text" in update_fields:
            self.update_search_text()
        super().save(**kwargs)

    def get_search_values(self) -> list[str]:
        raise NotImplementedError

    def update_search_text(self) -> None:
        self.search_text = build_search_text(*self.get_search_values())


def refresh_search_text(queryset: models.QuerySet[Any]) -> None:
    """Rebuild `search_text` for the rows of `queryset`, after a change to a related row."""
    records = list(queryset)
    for record in records:
        record.update_search_text()
    queryset.bulk_update(records, ["search_text"], batch_size=500)
