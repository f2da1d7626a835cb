import logging
from uuid import uuid4

import pytest
from django.db import IntegrityError
from django.urls import reverse

from garita.core.log_format import MaskingFormatter
from tests.factories import ResidentFactory


def format_message(message):
    return MaskingFormatter().format(logging.makeLogRecord({"msg": message}))


def test_share_id_is_masked():
    assert format_message(reverse("portal:guest-pass", args=[uuid4()])) == "/portal/guest/-/"


def test_values_in_a_database_error_are_masked(resident):
    with pytest.raises(IntegrityError, match=resident.qr_token) as error:
        ResidentFactory(qr_token=resident.qr_token)

    assert resident.qr_token not in format_message(error.value)
