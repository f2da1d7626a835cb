"""Production settings, one module for each subject. SECRET_KEY is the only variable without a default."""

import django_stubs_ext

from .api import *
from .application import *
from .authentication import *
from .calls import *
from .console import *
from .jobs import *
from .portal import *
from .security import *
from .storage import *

# Makes generic annotations such as ModelAdmin[Unit] valid at run time.
django_stubs_ext.monkeypatch()
