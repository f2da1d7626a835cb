from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme


class StaffSessionScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "garita.accounts.authentication.StaffSessionAuthentication"
    name = "bearerAuth"
