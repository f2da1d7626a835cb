from collections.abc import Iterator
from datetime import datetime, tzinfo
from typing import Any

from django.contrib import messages
from django.contrib.admin.options import IncorrectLookupParameters
from django.contrib.admin.utils import get_fields_from_path
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpResponseBase
from django.shortcuts import redirect
from django.urls import URLPattern, re_path, reverse
from django.utils import timezone
from django.utils.text import slugify
from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise
from unfold.paginator import InfinitePaginator

from garita.console.admin.base import ConsoleAdmin
from garita.console.exports import CHUNK_ROW_COUNT, Cell, build_csv_response, build_xlsx_response
from garita.console.scope import ConsoleRequest

# A workbook is complete before its first byte is sent, so a larger one would outlast a proxy's timeout.
MAX_XLSX_ROW_COUNT = 100_000


class RecordAdmin(ConsoleAdmin):
    """A read-only list that stays fast at any size: it is never counted, and is ordered only by an index."""

    paginator = InfinitePaginator
    show_full_result_count = False
    sortable_by: list[str] = []
    actions = None

    def has_add_permission(self, request: ConsoleRequest) -> bool:
        return False

    def has_change_permission(self, request: ConsoleRequest, obj: Any = None) -> bool:
        return False


class ExportableRecordAdmin(RecordAdmin):
    # The heading of each column, by field lookup.
    export_columns: dict[str, StrOrPromise]
    change_list_template = "console/exportable_list.html"

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.export_records)
        name = f"{self.opts.app_label}_{self.opts.model_name}_export"
        return [re_path(r"^export/(?P<file_format>csv|xlsx)/$", view, name=name), *super().get_urls()]

    def export_records(self, request: ConsoleRequest, file_format: str) -> HttpResponseBase:
        """Download the records that the list shows for the same query string."""
        if not self.has_view_permission(request):
            raise PermissionDenied
        list_url = reverse(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist", query=request.GET)
        try:
            records = self.get_changelist_instance(request).queryset
        except IncorrectLookupParameters:
            return redirect(list_url)
        rows = self.generate_rows(records, request.complex.zone_info)
        file_stem = slugify(f"{self.opts.verbose_name_plural} {request.complex.name} {timezone.localdate()}")
        if file_format == "csv":
            return build_csv_response(rows, file_stem)
        if records.order_by()[MAX_XLSX_ROW_COUNT:].exists():
            messages.error(request, _("An Excel export holds up to 100,000 rows. Narrow the dates, or export CSV."))
            return redirect(list_url)
        return build_xlsx_response(rows, file_stem)

    def generate_rows(self, records: QuerySet[Any], time_zone: tzinfo) -> Iterator[list[Cell]]:
        # A streamed response runs this after the view has returned, when the current time zone is UTC again.
        yield [str(heading) for heading in self.export_columns.values()]
        column_labels = [self.get_value_labels(lookup) for lookup in self.export_columns]
        for values in records.values_list(*self.export_columns).iterator(CHUNK_ROW_COUNT):
            yield [format_cell(value, labels, time_zone) for value, labels in zip(values, column_labels, strict=True)]

    def get_value_labels(self, lookup: str) -> dict[Any, str]:
        """Return the translated label of each value of a boolean field, a choice field or an array of choices."""
        field: Any = get_fields_from_path(self.model, lookup)[-1]
        if field.get_internal_type() == "BooleanField":
            return {True: _("Yes"), False: _("No")}
        return {value: str(label) for value, label in getattr(field, "base_field", field).flatchoices}


def format_cell(value: Any, labels: dict[Any, str], time_zone: tzinfo) -> Cell:
    if isinstance(value, datetime):
        return value.astimezone(time_zone).replace(tzinfo=None, microsecond=0)
    if isinstance(value, list):
        return ", ".join(labels[item] for item in value)
    return labels.get(value, value)
