from django.db import models
from django.utils.translation import gettext_lazy as _


class ConflictCode(models.TextChoices):
    """Why the server would have refused a record that a device saved offline."""

    PASS_USED = "pass_used", _("The pass was already used")
    PASS_EXPIRED = "pass_expired", _("The pass had expired")
    PASS_REVOKED = "pass_revoked", _("The pass had been revoked")
    PASS_NOT_YET_VALID = "pass_not_yet_valid", _("The pass was not valid yet")
    PHOTO_REQUIRED = "photo_required", _("A required photo was not taken")
    FEATURE_DISABLED = "feature_disabled", _("The feature was not part of the plan")
    RESIDENT_MOVED_OUT = "resident_moved_out", _("The resident had moved out")
    UNIT_DELETED = "unit_deleted", _("The unit had been deleted")
    INVALID_TIME = "invalid_time", _("The device's time could not be verified")
