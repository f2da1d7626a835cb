from datetime import datetime
from typing import Any, ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _

from garita.complexes.models import Complex, Gate
from garita.core.events import SESSION_ENDED_EVENT, get_session_room, publish_event
from garita.core.limits import MAX_NAME_LENGTH
from garita.core.models import UuidModel


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=User.normalize_username(username or ""))

    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        """Create a user. Without `password` the user cannot sign in with one."""
        user = self.model(email=email, **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email, password, is_superuser=True)


class User(UuidModel, AbstractBaseUser, PermissionsMixin):
    """The credentials of a staff member, a resident or a platform operator (a superuser)."""

    email = models.EmailField(_("email"), unique=True)
    is_active = models.BooleanField(_("active"), default=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    # AbstractBaseUser holds a new password here between set_password() and save(). A hash upgrade leaves it None.
    _password: str | None

    class Meta:
        verbose_name = _("user")
        verbose_name_plural = _("users")

    def save(self, **kwargs: Any) -> None:
        is_password_changed = self._password is not None and not self._state.adding
        self.email = self.normalize_username(self.email)
        super().save(**kwargs)
        if is_password_changed or not self.is_active:
            StaffSession.objects.filter(staff__user=self).end()

    @classmethod
    def normalize_username(cls, username: str) -> str:
        return super().normalize_username(username).strip().lower()

    @property
    def is_staff(self) -> bool:
        """Django's name for the right to open the console, which guards do not have."""
        return self.is_superuser or (hasattr(self, "staff") and self.staff.active and self.staff.is_admin)


class Staff(UuidModel):
    class Role(models.TextChoices):
        GUARD = "guard", _("Guard")
        ADMIN = "admin", _("Administrator")

    class Permission(models.TextChoices):
        PARCEL_REASSIGN = "parcel.reassign", _("Reassign parcels")

    user = models.OneToOneField(User, models.PROTECT, related_name="staff", verbose_name=_("user"))
    complex = models.ForeignKey(Complex, models.PROTECT, related_name="staff", verbose_name=_("complex"))
    gate = models.ForeignKey(Gate, models.PROTECT, related_name="staff", verbose_name=_("gate"))
    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    role = models.CharField(_("role"), max_length=10, choices=Role, default=Role.GUARD)
    permissions = ArrayField(
        models.CharField(max_length=40, choices=Permission), default=list, blank=True, verbose_name=_("permissions")
    )
    active = models.BooleanField(_("active"), default=True)

    class Meta:
        verbose_name = _("staff member")
        verbose_name_plural = _("staff")

    def __str__(self) -> str:
        return self.name

    def save(self, **kwargs: Any) -> None:
        """Save, and end the sessions that no longer apply: all if disabled, otherwise those at another gate."""
        super().save(**kwargs)
        sessions = StaffSession.objects.filter(staff=self)
        if self.active:
            sessions = sessions.exclude(gate=self.gate_id)
        sessions.end()

    @property
    def is_admin(self) -> bool:
        return self.role == self.Role.ADMIN

    def has_permission(self, permission: str) -> bool:
        return self.is_admin or permission in self.permissions


class StaffSessionQuerySet(models.QuerySet["StaffSession"]):
    def end(self) -> None:
        """Invalidate the tokens of these sessions and close their sockets."""
        for session in self.filter(ended_at=None):
            session.ended_at = timezone.now()
            session.save(update_fields=["ended_at"])
            publish_event(get_session_room(session.id), SESSION_ENDED_EVENT, {})


class StaffSession(UuidModel):
    """One sign-in. Only its own device learns the id, so the id proves the author of a replayed record."""

    staff = models.ForeignKey(Staff, models.CASCADE, related_name="sessions")
    gate = models.ForeignKey(Gate, models.CASCADE, related_name="+")
    started_at = models.DateTimeField(default=timezone.now)
    ended_at = models.DateTimeField(null=True, blank=True)

    objects = StaffSessionQuerySet.as_manager()

    @property
    def expires_at(self) -> datetime:
        return self.started_at + settings.STAFF_SESSION_LIFETIME
