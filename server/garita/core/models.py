import uuid
from typing import Any, TypeVar

from django.db import models

from garita.core.search import build_search_text

RecordT = TypeVar("RecordT", bound=models.Model)


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class SearchableModel(UuidModel):
    """Keeps `search_text` current on save. Call `update_search_text` before a bulk write."""

    search_text = models.TextField(editable=False, default="")

    class Meta:
        abstract = True

    def save(self, **kwargs: Any) -> None:
        update_fields = kwargs.get("update_fields")
        if update_fields is None or "search_text" in update_fields:
            self.update_search_text()
        super().save(**kwargs)

    def get_search_values(self) -> list[str]:
        raise NotImplementedError

    def update_search_text(self) -> bool:
        """Rebuild `search_text` in memory, and return whether it changed."""
        previous_text = self.search_text
        self.search_text = build_search_text(*self.get_search_values())
        return self.search_text != previous_text


def refresh_search_text(records: models.QuerySet[Any]) -> None:
    stale_records = [record for record in records if record.update_search_text()]
    records.bulk_update(stale_records, ["search_text"], batch_size=500)


def refresh_related_search_text(instance: models.Model) -> None:
    """Rebuild `search_text` of every searchable record that has a foreign key to `instance`."""
    for relation in instance._meta.related_objects:
        if issubclass(relation.field.model, SearchableModel):
            records: models.QuerySet[Any] = relation.field.model._default_manager.all()
            refresh_search_text(records.filter(**{relation.field.name: instance}).select_related("unit"))


def filter_unreferenced(records: models.QuerySet[RecordT]) -> models.QuerySet[RecordT]:
    """Keep the records that no foreign key of any model points to."""
    for relation in records.model._meta.get_fields(include_hidden=True):
        if isinstance(relation, models.ManyToOneRel):
            references = relation.field.model._default_manager.filter(**{relation.field.name: models.OuterRef("pk")})
            records = records.filter(~models.Exists(references))
    return records
