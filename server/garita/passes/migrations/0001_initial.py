import uuid

import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import garita.core.tokens


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("complexes", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Pass",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("guest_name", models.CharField(max_length=120, verbose_name="guest name")),
                (
                    "token",
                    models.CharField(
                        default=garita.core.tokens.generate_token, editable=False, max_length=20, unique=True
                    ),
                ),
                ("share_id", models.UUIDField(default=uuid.uuid4, editable=False, unique=True)),
                ("valid_from", models.DateTimeField(verbose_name="valid from")),
                ("valid_to", models.DateTimeField(verbose_name="valid until")),
                (
                    "max_uses",
                    models.PositiveIntegerField(
                        default=1,
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(1000),
                        ],
                        verbose_name="entries allowed",
                    ),
                ),
                ("uses", models.PositiveIntegerField(default=0, editable=False, verbose_name="entries used")),
                ("revoked_at", models.DateTimeField(blank=True, editable=False, null=True, verbose_name="revoked at")),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False, verbose_name="created at"),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "complex",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="passes",
                        to="complexes.complex",
                        verbose_name="complex",
                    ),
                ),
                (
                    "host",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="passes",
                        to="complexes.resident",
                        verbose_name="host",
                    ),
                ),
                (
                    "unit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="passes",
                        to="complexes.unit",
                        verbose_name="unit",
                    ),
                ),
            ],
            options={
                "verbose_name": "pass",
                "verbose_name_plural": "passes",
                "indexes": [
                    models.Index(fields=["complex", "valid_to"], name="pass_valid_to"),
                    models.Index(fields=["complex", "updated_at"], name="pass_updated_at"),
                ],
            },
        ),
    ]
