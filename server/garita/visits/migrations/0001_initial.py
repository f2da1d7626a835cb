import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0001_trigram_extension"),
        ("accounts", "0001_initial"),
        ("complexes", "0001_initial"),
        ("media", "0001_initial"),
        ("passes", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Visit",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("search_text", models.TextField(default="", editable=False)),
                (
                    "person_type",
                    models.CharField(
                        choices=[("visitor", "Visitor"), ("supplier", "Supplier"), ("resident", "Resident")],
                        max_length=10,
                        verbose_name="type",
                    ),
                ),
                ("name", models.CharField(max_length=120, verbose_name="name")),
                ("company", models.CharField(blank=True, max_length=120, verbose_name="company")),
                ("plate", models.CharField(blank=True, max_length=16, verbose_name="plate")),
                ("note", models.CharField(blank=True, max_length=500, verbose_name="note")),
                (
                    "status",
                    models.CharField(
                        choices=[("open", "Inside"), ("closed", "Left")],
                        default="open",
                        max_length=10,
                        verbose_name="status",
                    ),
                ),
                (
                    "missing_photos",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[("id", "ID photo"), ("vehicle", "Vehicle photo"), ("plate", "Plate photo")],
                            max_length=10,
                        ),
                        blank=True,
                        default=list,
                        size=None,
                        verbose_name="missing photos",
                    ),
                ),
                (
                    "conflict_codes",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("pass_used", "The pass was already used"),
                                ("pass_expired", "The pass had expired"),
                                ("pass_revoked", "The pass had been revoked"),
                                ("pass_not_yet_valid", "The pass was not valid yet"),
                                ("photo_required", "A required photo was not taken"),
                                ("feature_disabled", "The feature was not part of the plan"),
                                ("resident_moved_out", "The resident had moved out"),
                                ("invalid_time", "The device's time could not be verified"),
                            ],
                            max_length=30,
                        ),
                        blank=True,
                        default=list,
                        size=None,
                        verbose_name="conflicts",
                    ),
                ),
                ("entry_at", models.DateTimeField(default=django.utils.timezone.now, verbose_name="entry time")),
                ("exit_at", models.DateTimeField(blank=True, null=True, verbose_name="exit time")),
                (
                    "created_at",
                    models.DateTimeField(
                        default=django.utils.timezone.now, editable=False, verbose_name="received by the server"
                    ),
                ),
                (
                    "complex",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to="complexes.complex",
                        verbose_name="complex",
                    ),
                ),
                (
                    "entry_gate",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="complexes.gate",
                        verbose_name="entry gate",
                    ),
                ),
                (
                    "entry_sender",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.staff",
                        verbose_name="entry sent by",
                    ),
                ),
                (
                    "entry_staff",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.staff",
                        verbose_name="entry logged by",
                    ),
                ),
                (
                    "exit_gate",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="complexes.gate",
                        verbose_name="exit gate",
                    ),
                ),
                (
                    "exit_sender",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.staff",
                        verbose_name="exit sent by",
                    ),
                ),
                (
                    "exit_staff",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.staff",
                        verbose_name="exit logged by",
                    ),
                ),
                (
                    "guest_pass",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to="passes.pass",
                        verbose_name="pass",
                    ),
                ),
                (
                    "id_photo",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="media.photo",
                    ),
                ),
                (
                    "plate_photo",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="media.photo",
                    ),
                ),
                (
                    "resident",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to="complexes.resident",
                        verbose_name="resident",
                    ),
                ),
                (
                    "unit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="visits",
                        to="complexes.unit",
                        verbose_name="unit",
                    ),
                ),
                (
                    "vehicle_photo",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="media.photo",
                    ),
                ),
            ],
            options={
                "verbose_name": "visit",
                "verbose_name_plural": "visits",
                "indexes": [
                    models.Index(fields=["complex", "-entry_at", "-id"], name="visit_log"),
                    models.Index(
                        condition=models.Q(("status", "open")),
                        fields=["complex", "-entry_at", "-id"],
                        name="visit_open",
                    ),
                    models.Index(
                        condition=models.Q(("conflict_codes", []), _negated=True),
                        fields=["complex", "-entry_at", "-id"],
                        name="visit_conflict",
                    ),
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["search_text"], name="visit_search", opclasses=["gin_trgm_ops"]
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("exit_at__gte", models.F("entry_at"))), name="visit_exit_after_entry"
                    )
                ],
            },
        ),
    ]
