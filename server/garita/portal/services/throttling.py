from datetime import timedelta

from django.utils import timezone

from garita.core.errors import ThrottledError
from garita.portal.models import SignInRequest

THROTTLE_WINDOW = timedelta(minutes=15)
MAX_REQUESTS_PER_EMAIL = 5
# The residents of a complex can share one public address.
MAX_REQUESTS_PER_IP_ADDRESS = 30


def throttle_sign_in_request(*, email: str, ip_address: str) -> None:
    """Count one request, or raise ThrottledError. An unknown `email` counts like a known one."""
    requests = SignInRequest.objects
    requests.filter(created_at__lte=timezone.now() - THROTTLE_WINDOW).delete()
    # Inserting before counting keeps concurrent requests within the limits.
    sign_in_request = requests.create(email=email, ip_address=ip_address)
    if (
        requests.filter(email__iexact=email).count() > MAX_REQUESTS_PER_EMAIL
        or requests.filter(ip_address=ip_address).count() > MAX_REQUESTS_PER_IP_ADDRESS
    ):
        # A refused request sends no link, so it must not extend the wait.
        sign_in_request.delete()
        raise ThrottledError
