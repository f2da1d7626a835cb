from django.contrib.auth import authenticate, user_logged_in
from django.http import HttpRequest

from garita.accounts.errors import AccountDisabledError, InvalidCredentialsError, NotStaffError
from garita.accounts.models import Staff, StaffSession, User


def start_staff_session(*, request: HttpRequest, email: str, password: str) -> StaffSession:
    """Check the credentials. Call it outside a transaction, or a refusal rolls back the count of failed attempts."""
    user = authenticate(request, username=email, password=password)
    if user is None:
        raise InvalidCredentialsError
    staff = Staff.objects.select_related("user", "gate", "complex").filter(user=user).first()
    if staff is None:
        raise NotStaffError
    if not staff.active:
        raise AccountDisabledError
    user_logged_in.send(sender=User, request=request, user=user)
    return StaffSession.objects.create(staff=staff, gate=staff.gate)
