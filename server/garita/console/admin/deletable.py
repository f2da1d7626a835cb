from collections.abc import Iterable
from typing import Any

from garita.console.admin.base import ConsoleAdmin
from garita.console.scope import ConsoleRequest
from garita.core.models import filter_unreferenced


class DeletableAdmin(ConsoleAdmin):
    """Allows the deletion of rows that no other row refers to, so that a mistake can be undone."""

    delete_confirmation_template = "console/confirm_delete.html"
    delete_selected_confirmation_template = "console/confirm_delete.html"

    def has_delete_permission(self, request: ConsoleRequest, obj: Any = None) -> bool:
        return self.has_view_permission(request)

    def delete_model(self, request: ConsoleRequest, obj: Any) -> None:
        self.delete_queryset(request, self.model.objects.filter(id=obj.id))

    def get_deleted_objects(self, objs: Iterable[Any], request: ConsoleRequest) -> tuple[Any, ...]:
        """Report the rows of `objs` that are in use as protected. Django's default would load every referring visit."""
        selected_rows = self.model.objects.filter(id__in=[instance.id for instance in objs])
        unreferenced_ids = set(filter_unreferenced(selected_rows).values_list("id", flat=True))
        protected_names = [str(instance) for instance in objs if instance.id not in unreferenced_ids]
        return [str(instance) for instance in objs], {}, set(), protected_names
