import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("complexes", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="CallRecord",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("resident_socket_id", models.CharField(blank=True, editable=False, max_length=64)),
                (
                    "channel",
                    models.CharField(
                        choices=[("app", "App"), ("whatsapp", "WhatsApp"), ("phone", "Phone")],
                        max_length=16,
                        verbose_name="channel",
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("dialing", "Dialing"),
                            ("ringing_gate", "Ringing the gate"),
                            ("ringing", "Ringing"),
                            ("connecting", "Connecting"),
                            ("connected", "In call"),
                            ("awaiting_outcome", "Awaiting outcome"),
                            ("ended", "Call ended"),
                        ],
                        max_length=16,
                        verbose_name="status",
                    ),
                ),
                (
                    "outcome",
                    models.CharField(
                        blank=True,
                        choices=[("answered", "Answered"), ("no_answer", "No answer"), ("failed", "Call failed")],
                        max_length=16,
                        verbose_name="outcome",
                    ),
                ),
                (
                    "end_reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("completed", "The resident answered"),
                            ("not_answered", "The resident did not answer"),
                            ("declined", "The resident declined"),
                            ("busy", "The resident was on another call"),
                            ("canceled", "The guard hung up before an answer"),
                            ("portal_closed", "The resident's portal was closed"),
                            ("gate_unreachable", "The gate's phone did not answer"),
                            ("trunk_error", "The phone provider did not complete the call"),
                            ("pbx_error", "The phone system did not respond"),
                            ("connection_error", "The call did not connect"),
                            ("not_reported", "The guard reported no outcome"),
                        ],
                        max_length=24,
                        verbose_name="end reason",
                    ),
                ),
                ("started_at", models.DateTimeField(default=django.utils.timezone.now, verbose_name="start time")),
                ("answered_at", models.DateTimeField(blank=True, null=True, verbose_name="answer time")),
                ("ended_at", models.DateTimeField(blank=True, null=True, verbose_name="end time")),
                ("expires_at", models.DateTimeField(editable=False)),
                (
                    "complex",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="calls",
                        to="complexes.complex",
                        verbose_name="complex",
                    ),
                ),
                (
                    "gate",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="calls",
                        to="complexes.gate",
                        verbose_name="gate",
                    ),
                ),
                (
                    "resident",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="calls",
                        to="complexes.resident",
                        verbose_name="resident",
                    ),
                ),
                (
                    "staff",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="calls",
                        to="accounts.staff",
                        verbose_name="called by",
                    ),
                ),
                (
                    "staff_session",
                    models.ForeignKey(
                        editable=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="calls",
                        to="accounts.staffsession",
                    ),
                ),
                (
                    "unit",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="calls",
                        to="complexes.unit",
                        verbose_name="unit",
                    ),
                ),
            ],
            options={
                "verbose_name": "call",
                "verbose_name_plural": "calls",
                "indexes": [
                    models.Index(fields=["complex", "-started_at", "-id"], name="call_complex_started_idx"),
                    models.Index(fields=["unit", "-started_at", "-id"], name="call_unit_started_idx"),
                    models.Index(
                        condition=models.Q(("status", "ended"), _negated=True),
                        fields=["expires_at"],
                        name="call_unfinished_idx",
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("status", "ended"), ("outcome", ""), _connector="XOR"),
                        name="call_has_outcome_once_ended",
                    )
                ],
            },
        ),
    ]
