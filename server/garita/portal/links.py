from garita.core.links import build_absolute_url
from garita.passes.models import Pass


def build_guest_pass_url(guest_pass: Pass) -> str:
    return build_absolute_url("portal:guest-pass", guest_pass.share_id)
