import io

from django.contrib.messages import get_messages
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import Client
from django.urls import reverse
from openpyxl import Workbook

from garita.console.roster.parser import parse_roster
from garita.console.roster.spreadsheet import read_rows

DIALOG_DATA = {"_form_submitted": "True"}


def create_console_client(user):
    client = Client()
    client.force_login(user, backend="django.contrib.auth.backends.ModelBackend")
    return client


def build_url(model, view_name, *args):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{view_name}", args=args)


def submit_form(client, instance, data):
    return client.post(build_url(instance, "change", instance.id), data)


def submit_dialog(client, instance, action_name, **data):
    return client.post(build_url(instance, action_name, instance.id), DIALOG_DATA | data)


def run_list_action(client, action_name, instances, **data):
    selection = {"action": action_name, "_selected_action": [instance.id for instance in instances]}
    return client.post(build_url(instances[0], "changelist"), selection | data)


def get_listed_rows(client, model, **params):
    return list(client.get(build_url(model, "changelist"), params).context["cl"].result_list)


def get_form_errors(response):
    return response.context["adminform"].form.errors


def get_message_texts(response):
    return [str(message) for message in get_messages(response.wsgi_request)]


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def serialize_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_entries(data, file_name="roster.csv"):
    """Return (unit label, name, contacts) for each resident in the file content `data`."""
    roster = parse_roster(read_rows(file_name=file_name, data=data), country="MX")
    return [(entry.unit_label, entry.name, entry.contacts) for entry in roster.entries]


def read_workbook_entries(workbook):
    return read_entries(serialize_workbook(workbook), "roster.xlsx")


def preview_roster(client, text, file_name="roster.csv"):
    return client.post(reverse("admin:roster_preview"), {"file": SimpleUploadedFile(file_name, text.encode())})


def confirm_roster(client, text, digest, **data):
    file = SimpleUploadedFile("roster.csv", text.encode())
    return client.post(reverse("admin:complexes_resident_import_roster"), {"file": file, "digest": digest, **data})


def get_preview_digest(client, text):
    return preview_roster(client, text).context["upload"].digest


def import_roster(client, text, **data):
    return confirm_roster(client, text, get_preview_digest(client, text), **data)
