"""Finds text without a Spanish translation. It parses the sources itself, so the tests need no gettext tools."""

import ast
import re

from django.conf import settings
from django.utils.translation import trans_real
from django.utils.translation.template import templatize

SOURCE_DIRECTORY = settings.BASE_DIR / "garita"
GETTEXT_FUNCTION_PATTERN = re.compile(r"_|n?(?P<has_context>p)?gettext(_lazy|_noop)?")
STRING_PATTERN = r"""u?(?:'(?:\\.|[^'\\])*'|"(?:\\.|[^"\\])*")"""
TEMPLATE_CALL_PATTERN = re.compile(rf"\b(?:_|n?p?gettext)\({STRING_PATTERN}(?:, {STRING_PATTERN})*")


def list_message_ids(python_source):
    for node in ast.walk(ast.parse(python_source)):
        if isinstance(node, ast.Call) and (match := GETTEXT_FUNCTION_PATTERN.fullmatch(ast.unparse(node.func))):
            arguments = node.args[: 2 if match["has_context"] else 1]
            if all(isinstance(argument, ast.Constant) for argument in arguments):
                yield "\x04".join(argument.value for argument in arguments)


def convert_template(template_source):
    """Return the template's translatable text as Python calls."""
    return "\n".join(f"{call})" for call in TEMPLATE_CALL_PATTERN.findall(templatize(template_source)))


def find_untranslated(python_sources):
    message_ids = {message_id for source in python_sources for message_id in list_message_ids(source)}
    assert message_ids
    catalog = trans_real.translation("es")._catalog
    return sorted(message_id for message_id in message_ids if not (message_id in catalog or (message_id, 0) in catalog))


def test_every_python_message_is_translated():
    assert find_untranslated(path.read_text() for path in SOURCE_DIRECTORY.rglob("*.py")) == []


def test_every_template_message_is_translated():
    paths = SOURCE_DIRECTORY.glob("*/templates/**/*.*")

    assert find_untranslated(convert_template(path.read_text()) for path in paths) == []
