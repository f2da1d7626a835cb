from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from garita.accounts.models import StaffSession, User

SESSION_CLAIM = "sid"


def create_access_token(session: StaffSession) -> str:
    token = AccessToken()
    token[SESSION_CLAIM] = str(session.id)
    return str(token)


def get_active_session(token: str) -> StaffSession | None:
    """Return the session that `token` names, with its staff member's user, gate and complex, in one query."""
    try:
        session_id = AccessToken(token)[SESSION_CLAIM]  # type: ignore[arg-type]
        session = StaffSession.objects.select_related("staff__user", "staff__gate", "staff__complex").get(id=session_id)
    except (TokenError, StaffSession.DoesNotExist):
        return None
    is_active = session.ended_at is None and session.staff.active and session.staff.user.is_active
    return session if is_active else None


class StaffSessionAuthentication(BaseAuthentication):
    """Reads the bearer token, and sets `request.auth` to its StaffSession."""

    def authenticate(self, request: Request) -> tuple[User, StaffSession] | None:
        scheme, _, token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = get_active_session(token)
        if session is None:
            raise AuthenticationFailed
        return session.staff.user, session
