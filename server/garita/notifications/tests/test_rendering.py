from dataclasses import asdict

from garita.notifications.models import OutgoingMail
from garita.notifications.rendering import build_message
from garita.notifications.tests.builders import build_content


def build_mail(language="en", **content_fields):
    return OutgoingMail(recipient="ana@example.com", language=language, content=asdict(build_content(**content_fields)))


def test_both_parts_hold_the_whole_content():
    mail = build_mail(
        details=[("Gate", "North")], action_label="Open", action_url="https://example.com/a", footnote="Note"
    )

    message = build_message(mail)

    for expected_text in [
        "Los Olivos",
        "Heading",
        "Paragraph",
        "Gate",
        "North",
        "Open",
        "https://example.com/a",
        "Note",
    ]:
        assert expected_text in message.body
        assert expected_text in message.alternatives[0].content


def test_markup_in_the_content_stays_text():
    message = build_message(build_mail(paragraphs=["<b>R&D</b>"]))

    assert "<b>R&D</b>" in message.body
    assert "&lt;b&gt;R&amp;D&lt;/b&gt;" in message.alternatives[0].content


def test_line_break_in_the_subject_adds_no_header():
    headers = build_message(build_mail(subject="DHL\r\nBcc: other@example.com")).message()

    assert headers["Subject"] == "DHL Bcc: other@example.com"
    assert "Bcc" not in headers


def test_complex_name_is_the_quoted_sender_name(settings):
    settings.DEFAULT_FROM_EMAIL = "Garita <gate@example.com>"

    headers = build_message(build_mail(complex_name="Olivos, <b@example.com>")).message()

    assert headers["From"] == '"Olivos, <b@example.com>" <gate@example.com>'


def test_every_attempt_uses_the_same_message_id():
    mail = build_mail()

    assert build_message(mail).message()["Message-ID"] == build_message(mail).message()["Message-ID"]


def test_layout_uses_the_language_of_the_mail():
    message = build_message(build_mail(language="es"))

    assert "no respondas" in message.body
    assert '<html lang="es">' in message.alternatives[0].content
