from datetime import timedelta

SESAME_ONE_TIME = True
SESAME_MAX_AGE = timedelta(minutes=15)

PORTAL_INVITATION_LIFETIME = timedelta(days=7)
PORTAL_SESSION_LIFETIME = timedelta(days=180)
