from html import unescape

from django.test import Client
from django.utils.html import strip_tags

from garita.portal.services.sign_in import SIGN_IN_LINK, create_link

SIGN_IN_PATH = "/portal/sign-in/"


def submit_link(client, url):
    """Do what the Continue button of the link's page does."""
    path, token = url.split("#")
    return client.post(path, {"token": token})


def create_resident_client(resident):
    client = Client()
    submit_link(client, create_link(resident=resident, link_type=SIGN_IN_LINK))
    resident.user.refresh_from_db()
    return client


def is_signed_in(client):
    return client.get("/portal/").status_code == 200


def get_page_text(response):
    return " ".join(unescape(strip_tags(response.text.replace("<", " <"))).split())
