from django.conf import settings
from django.db import models
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from phonenumber_field.modelfields import PhoneNumberField

from garita.complexes.models.complex import Complex
from garita.complexes.models.soft_deletion import SoftDeletableModel
from garita.complexes.validators import validate_whatsapp_username
from garita.core.limits import MAX_NAME_LENGTH
from garita.core.models import SearchableModel, UuidModel
from garita.core.search import split_code
from garita.core.tokens import TOKEN_LENGTH, generate_token


class Unit(SoftDeletableModel, UuidModel):
    complex = models.ForeignKey(Complex, models.PROTECT, related_name="units", verbose_name=_("complex"))
    # The collation compares digits as numbers, so "Casa 2" precedes "Casa 10".
    label = models.CharField(_("label"), max_length=MAX_NAME_LENGTH, db_collation="natural_order")

    class Meta:
        verbose_name = _("unit")
        verbose_name_plural = _("units")
        constraints = [
            models.UniqueConstraint(
                fields=["complex", "label"], condition=models.Q(is_deleted=False), name="unit_unique_label"
            )
        ]

    def __str__(self) -> str:
        return self.label

    def get_search_values(self) -> list[str]:
        return split_code(self.label)


class Resident(SoftDeletableModel, SearchableModel):
    unit = models.ForeignKey(Unit, models.PROTECT, related_name="residents", verbose_name=_("unit"))
    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, blank=True, editable=False, related_name="resident"
    )
    name = models.CharField(_("name"), max_length=MAX_NAME_LENGTH)
    qr_token = models.CharField(max_length=TOKEN_LENGTH, unique=True, default=generate_token, editable=False)
    email = models.EmailField(_("email"), blank=True)
    phone = PhoneNumberField(_("phone"), blank=True)
    whatsapp_username = models.CharField(
        _("WhatsApp username"), max_length=35, blank=True, validators=[validate_whatsapp_username]
    )
    language = models.CharField(
        _("language"),
        max_length=8,
        choices=settings.LANGUAGES,
        blank=True,
        help_text=_("Leave empty to use the language of the complex."),
    )
    moved_in_at = models.DateTimeField(_("moved in"), default=timezone.now)
    active = models.BooleanField(_("active"), default=True)

    class Meta:
        verbose_name = _("resident")
        verbose_name_plural = _("residents")

    def __str__(self) -> str:
        return self.name

    def get_search_values(self) -> list[str]:
        return [self.name, *self.unit.get_search_values()]

    @property
    def has_contact(self) -> bool:
        return bool(self.email or self.whatsapp_username or self.has_phone)

    @property
    def has_phone(self) -> bool:
        # The truth value of a PhoneNumber validates and formats it, which is too slow for a whole directory.
        return not isinstance(self.phone, str)

    def get_language(self, complex: Complex) -> str:
        """Return the language of mail to this resident. Taking `complex` saves a query where it is loaded."""
        return self.language or complex.language

    def lives_in(self, unit: Unit) -> bool:
        return self.active and self.unit_id == unit.id
