from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise


class RowError(ValidationError):
    """A problem in the row that the spreadsheet shows as `row_number`."""

    def __init__(self, row_number: int, problem: StrOrPromise) -> None:
        super().__init__(_("Row %(number)d: %(problem)s"), params={"number": row_number, "problem": problem})
