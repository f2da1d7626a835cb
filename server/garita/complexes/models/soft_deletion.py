from typing import ClassVar, Self, TypeVar

from django.db import models

ModelT = TypeVar("ModelT", bound=models.Model)


class NonDeletedManager(models.Manager[ModelT]):
    def get_queryset(self) -> models.QuerySet[ModelT]:
        return super().get_queryset().filter(is_deleted=False)


class SoftDeletableModel(models.Model):
    """Keeps a deleted row, because a record that is still queued on a device can refer to it.

    `objects` and reverse relations omit deleted rows. `all_objects` and foreign keys reach them.
    """

    is_deleted = models.BooleanField(default=False, db_default=False, editable=False)

    objects: ClassVar[NonDeletedManager[Self]] = NonDeletedManager()
    all_objects: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True
