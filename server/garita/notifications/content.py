from dataclasses import dataclass, field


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
