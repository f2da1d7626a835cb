"""Unfold ships no translations. Listing its texts here makes `makemessages` add them to this app's catalog."""

from django.utils.translation import gettext_noop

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
