from django.templatetags.static import static

LOGIN_REDIRECT_URL = "admin:index"
LOGOUT_REDIRECT_URL = "admin:login"

UNFOLD = {
    "SITE_TITLE": "Garita",
    "SITE_HEADER": "Garita",
    "SITE_SUBHEADER": lambda request: getattr(request, "complex", None),
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("portal/icon.svg"),
    "SITE_FAVICONS": [{"rel": "icon", "type": "image/svg+xml", "href": lambda request: static("portal/icon.svg")}],
    "SHOW_HISTORY": False,
    "SHOW_LANGUAGES": True,
    "THEME": "dark",
    "BORDER_RADIUS": "12px",
    "COLORS": {
        "base": {"400": "#9CA3AF", "700": "#374151", "800": "#1F2937", "900": "#111827", "950": "#0B0F19"},
        "primary": {"400": "#22D3EE", "500": "#22D3EE", "600": "#22D3EE", "700": "#0891B2"},
    },
    "STYLES": [
        lambda request: static("portal/css/theme.css"),
        lambda request: static("portal/css/cards.css"),
        lambda request: static("console/css/unfold.css"),
        lambda request: static("console/css/components.css"),
        lambda request: static("console/css/layout.css"),
    ],
    "SIDEBAR": {"navigation": "garita.console.navigation.build_navigation"},
}
