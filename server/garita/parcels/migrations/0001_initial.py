import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("complexes", "0001_initial"),
        ("media", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Parcel",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("search_text", models.TextField(default="", editable=False)),
                ("courier", models.CharField(max_length=120, verbose_name="courier")),
                ("tracking", models.CharField(blank=True, max_length=64, verbose_name="tracking number")),
                ("courier_password_used", models.BooleanField(default=False, verbose_name="courier password used")),
                ("count", models.PositiveSmallIntegerField(default=1, verbose_name="packages")),
                ("is_photo_missing", models.BooleanField(default=False, verbose_name="photo missing")),
                (
                    "status",
                    models.CharField(
                        choices=[("pending", "Pending"), ("delivered", "Delivered")],
                        default="pending",
                        max_length=10,
                        verbose_name="status",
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
                ("received_at", models.DateTimeField(default=django.utils.timezone.now, verbose_name="received")),
                ("delivered_at", models.DateTimeField(blank=True, null=True, verbose_name="handed over")),
                (
                    "collected_by",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="complexes.resident",
                        verbose_name="collected by",
                    ),
                ),
                (
                    "complex",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="parcels",
                        to="complexes.complex",
                        verbose_name="complex",
                    ),
                ),
                (
                    "delivered_by",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.staff",
                        verbose_name="handed over by",
                    ),
                ),
                (
                    "gate",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="complexes.gate",
                        verbose_name="gate",
                    ),
                ),
                (
                    "photo",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="media.photo",
                        verbose_name="photo",
                    ),
                ),
                (
                    "received_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.staff",
                        verbose_name="received by",
                    ),
                ),
                (
                    "resident",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="parcels",
                        to="complexes.resident",
                        verbose_name="recipient",
                    ),
                ),
                (
                    "sent_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.staff",
                        verbose_name="record sent by",
                    ),
                ),
                (
                    "unit",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="parcels",
                        to="complexes.unit",
                        verbose_name="unit",
                    ),
                ),
            ],
            options={
                "verbose_name": "parcel",
                "verbose_name_plural": "parcels",
            },
        ),
        migrations.CreateModel(
            name="Reassignment",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("at", models.DateTimeField(default=django.utils.timezone.now, verbose_name="time")),
                ("reason", models.CharField(max_length=500, verbose_name="reason")),
                (
                    "from_resident",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="complexes.resident",
                        verbose_name="previous recipient",
                    ),
                ),
                (
                    "from_unit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="complexes.unit",
                        verbose_name="previous unit",
                    ),
                ),
                (
                    "parcel",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="history",
                        to="parcels.parcel",
                        verbose_name="parcel",
                    ),
                ),
                (
                    "staff",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.staff",
                        verbose_name="reassigned by",
                    ),
                ),
                (
                    "to_resident",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="complexes.resident",
                        verbose_name="new recipient",
                    ),
                ),
                (
                    "to_unit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="complexes.unit",
                        verbose_name="new unit",
                    ),
                ),
            ],
            options={
                "verbose_name": "reassignment",
                "verbose_name_plural": "reassignments",
                "ordering": ["at"],
            },
        ),
        migrations.AddIndex(
            model_name="parcel",
            index=models.Index(fields=["complex", "-received_at", "-id"], name="parcel_list"),
        ),
        migrations.AddIndex(
            model_name="parcel",
            index=models.Index(
                condition=models.Q(("status", "pending")),
                fields=["complex", "-received_at", "-id"],
                name="parcel_pending",
            ),
        ),
        migrations.AddIndex(
            model_name="parcel",
            index=models.Index(fields=["unit", "status", "-received_at"], name="parcel_unit"),
        ),
        migrations.AddIndex(
            model_name="parcel",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_text"], name="parcel_search", opclasses=["gin_trgm_ops"]
            ),
        ),
        migrations.AddConstraint(
            model_name="parcel",
            constraint=models.CheckConstraint(condition=models.Q(("count__range", (1, 99))), name="parcel_count_range"),
        ),
    ]
