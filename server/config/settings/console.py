LOGIN_REDIRECT_URL = "admin:index"
