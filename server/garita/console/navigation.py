from typing import Any

from django.urls import reverse
from django.utils.translation import gettext as _

from garita.console.scope import ConsoleRequest, has_current_complex


def build_navigation(request: ConsoleRequest) -> list[dict[str, Any]]:
    """Return the groups of Unfold's sidebar."""
    complexes_item = build_list_item(_("Complexes"), "domain", "complexes_complex", request.user.is_superuser)
    platform_group = {"title": _("Platform"), "items": [complexes_item]}
    if not has_current_complex(request):
        return [platform_group]

    complex = request.complex
    has_calls = complex.plan_call_app or complex.plan_call_whatsapp or complex.plan_call_phone
    settings_url = reverse("admin:complexes_complex_change", args=[complex.id])
    complexes_item["active"] = request.path.startswith(complexes_item["link"]) and request.path != settings_url
    return [
        {"items": [{"title": _("Dashboard"), "icon": "home", "link": reverse("admin:index")}]},
        {
            "title": _("Community"),
            "items": [
                build_list_item(_("Residents"), "group", "complexes_resident"),
                build_list_item(_("Units"), "apartment", "complexes_unit"),
                build_list_item(_("Passes"), "qr_code", "passes_pass", complex.plan_access),
            ],
        },
        {
            "title": _("Records"),
            "items": [
                build_list_item(_("Visits"), "login", "visits_visit", complex.plan_access),
                build_list_item(_("Parcels"), "deployed_code", "parcels_parcel", complex.plan_parcels),
                build_list_item(_("Calls"), "call", "calls_callrecord", has_calls),
            ],
        },
        {
            "title": _("Gatehouse"),
            "items": [
                build_list_item(_("Staff"), "badge", "accounts_staff"),
                build_list_item(_("Gates"), "gate", "complexes_gate"),
                {"title": _("Settings"), "icon": "settings", "link": settings_url},
            ],
        },
        platform_group,
    ]


def build_list_item(title: str, icon: str, url_prefix: str, is_visible: bool = True) -> dict[str, Any]:
    link = reverse(f"admin:{url_prefix}_changelist")
    return {"title": title, "icon": icon, "link": link, "permission": lambda request: is_visible}
