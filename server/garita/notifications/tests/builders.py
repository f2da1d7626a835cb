from garita.notifications.content import MailContent


def build_content(**overrides):
    defaults = {"complex_name": "Los Olivos", "subject": "Subject", "heading": "Heading", "paragraphs": ["Paragraph"]}
    return MailContent(**defaults | overrides)
