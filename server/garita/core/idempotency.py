from django.db import IntegrityError, models, transaction
from django.utils.translation import gettext as _

from garita.core.errors import ApiError
from garita.core.models import RecordT


def insert_once(record: RecordT, *, scope: models.QuerySet[RecordT]) -> tuple[RecordT, bool]:
    """Insert `record` under its client-chosen id, and return `(stored_record, is_created)`.

    A concurrent copy waits on the primary key until the first transaction ends, so call this before taking any lock.
    An id that exists outside `scope` is refused.
    """
    try:
        with transaction.atomic():
            record.save(force_insert=True)
    except IntegrityError as error:
        if stored_record := scope.filter(pk=record.pk).first():
            return stored_record, False
        if scope.model._default_manager.filter(pk=record.pk).exists():
            raise ApiError(_("This id is already in use."), field="id") from error
        raise
    return record, True
