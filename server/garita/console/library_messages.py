"""Texts of libraries that this app's catalog translates. Listing them here makes `makemessages` keep them."""

from django.utils.translation import gettext_noop

# Unfold ships no translations.
gettext_noop("Apply Filters")
gettext_noop("Cancel")
gettext_noop("Next")
gettext_noop("Previous")
gettext_noop("Run")
gettext_noop("Select action")
gettext_noop("Select action to run")
gettext_noop("Select all rows")
gettext_noop("Select record")
gettext_noop("Select value")

# Django's Spanish assumes that {name} is a masculine noun.
gettext_noop("The {name} “{obj}” was added successfully.")
gettext_noop("The {name} “{obj}” was added successfully. You may add another {name} below.")
gettext_noop("The {name} “{obj}” was changed successfully.")
gettext_noop("The %(name)s “%(obj)s” was deleted successfully.")
gettext_noop("Successfully deleted %(count)d %(items)s.")
gettext_noop("Save and add another")
