from django.core.paginator import Paginator
from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import render

from garita.complexes.models import Resident
from garita.console.scope import ConsoleRequest

# 100 full sheets. Each QR takes milliseconds to encode, so a whole complex could exceed the proxy's timeout.
CARDS_PER_PAGE = 800


def render_cards(request: ConsoleRequest, residents: QuerySet[Resident]) -> HttpResponse:
    holders = residents.filter(active=True).select_related("unit").order_by("unit__label", "name", "id")
    page = Paginator(holders, CARDS_PER_PAGE).get_page(request.POST.get("page"))
    return render(request, "console/qr_cards.html", {"residents": page})
