from typing import Any

from django.contrib.admin import ShowFacets
from django.db.models import ForeignKey, QuerySet
from django.http import Http404
from django_stubs_ext import StrOrPromise
from unfold.admin import ModelAdmin

from garita.console.forms.base import ConsoleForm
from garita.console.forms.widgets import SearchSelect
from garita.console.scope import ConsoleRequest, has_current_complex
from garita.core.limits import MAX_SEARCH_LENGTH
from garita.core.search import build_search_condition


class ConsoleAdmin(ModelAdmin):
    """Confines lists, pages, actions and foreign key choices to `request.complex`.

    The site admits only operators and complex admins, so Django's model permissions are not consulted.
    """

    complex_lookup = "complex"
    # If `search_fields` holds this lookup, the list uses the app's indexed search in place of Django's.
    search_text_lookup = "search_text"
    # Shown by an empty list.
    icon: str
    empty_message: StrOrPromise

    form = ConsoleForm
    list_per_page = 50
    list_filter_submit = True
    show_facets = ShowFacets.NEVER
    warn_unsaved_form = True

    def get_queryset(self, request: ConsoleRequest) -> QuerySet[Any]:
        return self.filter_accessible(request, super().get_queryset(request))

    def filter_accessible(self, request: ConsoleRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if not has_current_complex(request):
            return queryset.none()
        return queryset.filter(**{self.complex_lookup: request.complex.id})

    def get_object_or_404(self, request: ConsoleRequest, object_id: str) -> Any:
        instance = self.get_object(request, object_id)
        if instance is None:
            raise Http404
        return instance

    def lookup_allowed(self, lookup: str, value: str, request: ConsoleRequest) -> bool:
        """Allow only the parameters of `list_filter`. Django would pass any other field lookup to the database."""
        return any(lookup == list_filter.parameter_name for list_filter in self.list_filter)

    def get_search_results(self, request: ConsoleRequest, queryset: QuerySet[Any], search_term: str) -> Any:
        search_term = search_term[:MAX_SEARCH_LENGTH].replace("\0", "")
        if self.search_text_lookup in self.search_fields:
            return queryset.filter(build_search_condition(search_term, self.search_text_lookup)), False
        return super().get_search_results(request, queryset, search_term)

    def get_form(self, request: ConsoleRequest, obj: Any = None, **kwargs: Any) -> Any:
        form_class = super().get_form(request, obj, **kwargs)
        form_class.request = request
        return form_class

    def formfield_for_dbfield(self, db_field: Any, request: ConsoleRequest, **kwargs: Any) -> Any:
        """Offer only the related rows that the user can list, without Django's popup buttons for editing them."""
        if not isinstance(db_field, ForeignKey):
            return super().formfield_for_dbfield(db_field, request, **kwargs)
        if db_field.name in self.autocomplete_fields:
            kwargs["widget"] = SearchSelect(db_field, self.admin_site)
        choices = self.admin_site.get_model_admin(db_field.related_model).get_queryset(request)
        return self.formfield_for_foreignkey(db_field, request, queryset=choices, **kwargs)

    def render_change_form(self, request: ConsoleRequest, context: dict[str, Any], **kwargs: Any) -> Any:
        context["show_save_and_continue"] = False
        if context["original"]:
            context |= self.get_detail_context(context["original"])
        return super().render_change_form(request, context, **kwargs)

    def get_detail_context(self, instance: Any) -> dict[str, Any]:
        """Return what `change_form_template` needs in addition to the stored row `instance`."""
        return {}

    def has_module_permission(self, request: ConsoleRequest) -> bool:
        return self.has_view_permission(request)

    def has_view_permission(self, request: ConsoleRequest, obj: Any = None) -> bool:
        return has_current_complex(request)

    def has_add_permission(self, request: ConsoleRequest) -> bool:
        return self.has_view_permission(request)

    def has_change_permission(self, request: ConsoleRequest, obj: Any = None) -> bool:
        return self.has_view_permission(request)

    def has_delete_permission(self, request: ConsoleRequest, obj: Any = None) -> bool:
        return False
