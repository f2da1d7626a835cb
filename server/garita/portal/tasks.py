from celery import shared_task
from celery.schedules import crontab
from django.core.management import call_command

from config.celery import app


@shared_task
def delete_expired_sessions() -> None:
    call_command("clearsessions")


app.add_periodic_task(crontab(hour="10", minute="0"), delete_expired_sessions.s(), name="delete expired sessions")
