"""The console works in one complex at a time: an admin's own, or the one that the operator opened last."""

from django.http import HttpRequest

from garita.accounts.models import User
from garita.complexes.models import Complex

COMPLEX_SESSION_KEY = "console_complex_id"


class ConsoleRequest(HttpRequest):
    """A request that passed `ConsoleSite.admin_view`. It lacks `complex` only while no complex exists."""

    user: User
    complex: Complex


def find_current_complex(request: ConsoleRequest) -> Complex | None:
    if not request.user.is_superuser:
        return request.user.staff.complex
    complexes = Complex.objects.order_by("name")
    if COMPLEX_SESSION_KEY in request.session:
        complexes = complexes.filter(id=request.session[COMPLEX_SESSION_KEY])
    return complexes.first()


def has_current_complex(request: ConsoleRequest) -> bool:
    return hasattr(request, "complex")


def select_complex(request: ConsoleRequest, complex: Complex) -> None:
    request.session[COMPLEX_SESSION_KEY] = str(complex.id)
