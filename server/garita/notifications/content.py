from dataclasses import dataclass, field
from datetime import datetime, tzinfo

from django.utils.formats import date_format


@dataclass(frozen=True, kw_only=True)
class MailContent:
    """The translated plain text of one mail. The layout templates turn it into the text and HTML parts."""

    complex_name: str
    subject: str
    heading: str
    paragraphs: list[str]
    details: list[tuple[str, str]] = field(default_factory=list)
    action_label: str = ""
    action_url: str = ""
    footnote: str = ""


def format_mail_time(value: datetime, time_zone: tzinfo) -> str:
    return date_format(value.astimezone(time_zone), "j M, H:i")
