from dataclasses import dataclass
from hashlib import sha256

from django.contrib.auth import get_user
from django.contrib.sessions.backends.db import SessionStore
from django.http import HttpRequest

from garita.accounts.authentication import get_active_session
from garita.accounts.models import Staff, StaffSession
from garita.complexes.models import Complex, Resident
from garita.core.errors import NotAuthenticatedError
from garita.core.events import get_complex_room, get_resident_room, get_session_room
from garita.portal.selectors import find_active_resident
from garita.realtime.handshake import Handshake


@dataclass(frozen=True)
class Client:
    """The authenticated owner of the socket `sid`. `staff_session` is None for a resident."""

    sid: str
    person: Staff | Resident
    complex: Complex
    rooms: list[str]
    staff_session: StaffSession | None = None

    @property
    def resident(self) -> Resident | None:
        return self.person if isinstance(self.person, Resident) else None

    @property
    def default_language(self) -> str:
        return self.resident.get_language(self.complex) if self.resident else self.complex.language


def get_browser_room(session_key: str) -> str:
    """Return the room of one portal session. Room names pass through Redis, so it holds a digest of the key."""
    return f"browser:{sha256(session_key.encode()).hexdigest()}"


def authenticate_client(sid: str, handshake: Handshake) -> Client:
    """Raise NotAuthenticatedError unless the credentials in `handshake` are valid now."""
    if handshake.token:
        return authenticate_staff(sid, handshake.token)
    return authenticate_resident(sid, handshake.session_key)


def authenticate_staff(sid: str, token: str) -> Client:
    session = get_active_session(token)
    if session is None:
        raise NotAuthenticatedError
    rooms = [get_complex_room(session.staff.complex_id), get_session_room(session.id)]
    return Client(sid=sid, person=session.staff, complex=session.staff.complex, rooms=rooms, staff_session=session)


def authenticate_resident(sid: str, session_key: str) -> Client:
    request = HttpRequest()
    request.session = SessionStore(session_key)
    resident = find_active_resident(get_user(request))
    if resident is None:
        raise NotAuthenticatedError
    rooms = [get_resident_room(resident.id), get_browser_room(session_key)]
    return Client(sid=sid, person=resident, complex=resident.unit.complex, rooms=rooms)
