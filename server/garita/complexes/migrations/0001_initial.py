import uuid

import django.core.validators
import django.db.models.deletion
import django.utils.timezone
import phonenumber_field.modelfields
from django.conf import settings
from django.db import migrations, models

import garita.complexes.validators
import garita.core.tokens


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Complex",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=120, verbose_name="name")),
                (
                    "status",
                    models.CharField(
                        choices=[("active", "Active"), ("paused", "Paused")],
                        default="active",
                        max_length=10,
                        verbose_name="status",
                    ),
                ),
                ("pause_reason", models.CharField(blank=True, max_length=500, verbose_name="pause reason")),
                (
                    "time_zone",
                    models.CharField(
                        default="America/Mexico_City",
                        max_length=64,
                        validators=[garita.complexes.validators.validate_time_zone],
                        verbose_name="time zone",
                    ),
                ),
                (
                    "country",
                    models.CharField(
                        default="MX",
                        max_length=2,
                        validators=[garita.complexes.validators.validate_country],
                        verbose_name="country",
                    ),
                ),
                (
                    "language",
                    models.CharField(
                        choices=[("en", "English"), ("es", "Español")],
                        default="en",
                        max_length=8,
                        verbose_name="language",
                    ),
                ),
                ("plan_access", models.BooleanField(default=True, verbose_name="access control")),
                ("plan_parcels", models.BooleanField(default=False, verbose_name="parcels")),
                ("plan_chat", models.BooleanField(default=False, verbose_name="chat")),
                ("plan_call_app", models.BooleanField(default=False, verbose_name="in-app calls")),
                ("plan_call_whatsapp", models.BooleanField(default=False, verbose_name="WhatsApp calls")),
                ("plan_call_phone", models.BooleanField(default=False, verbose_name="phone calls")),
                (
                    "requires_visitor_id_photo",
                    models.BooleanField(default=False, verbose_name="require a photo of a visitor's ID"),
                ),
                (
                    "requires_supplier_id_photo",
                    models.BooleanField(default=False, verbose_name="require a photo of a supplier's ID"),
                ),
                (
                    "requires_vehicle_photo",
                    models.BooleanField(default=False, verbose_name="require a photo of the vehicle"),
                ),
                (
                    "requires_plate_photo",
                    models.BooleanField(default=False, verbose_name="require a photo of the plate"),
                ),
                (
                    "photo_retention_days",
                    models.PositiveSmallIntegerField(
                        default=90,
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(3650),
                        ],
                        verbose_name="days to keep photos",
                    ),
                ),
                (
                    "min_app_version",
                    models.CharField(
                        default="1.0.0",
                        max_length=20,
                        validators=[
                            django.core.validators.RegexValidator(
                                "^[0-9]+\\.[0-9]+\\.[0-9]+\\Z", "Enter a version such as 1.4.0."
                            )
                        ],
                        verbose_name="minimum app version",
                    ),
                ),
                (
                    "config_version",
                    models.PositiveIntegerField(default=1, editable=False, verbose_name="configuration version"),
                ),
                ("pbx_url", models.URLField(blank=True, verbose_name="PBX address")),
                ("pbx_username", models.CharField(blank=True, max_length=120, verbose_name="PBX username")),
                ("pbx_password", models.CharField(blank=True, max_length=120, verbose_name="PBX password")),
                ("pbx_trunk", models.CharField(blank=True, max_length=120, verbose_name="PBX trunk")),
                ("pbx_caller_id", models.CharField(blank=True, max_length=120, verbose_name="PBX caller ID")),
            ],
            options={
                "verbose_name": "complex",
                "verbose_name_plural": "complexes",
            },
        ),
        migrations.CreateModel(
            name="Unit",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("label", models.CharField(max_length=120, verbose_name="label")),
                (
                    "complex",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="units",
                        to="complexes.complex",
                        verbose_name="complex",
                    ),
                ),
            ],
            options={
                "verbose_name": "unit",
                "verbose_name_plural": "units",
            },
        ),
        migrations.CreateModel(
            name="Resident",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=120, verbose_name="name")),
                (
                    "qr_token",
                    models.CharField(
                        default=garita.core.tokens.generate_token, editable=False, max_length=20, unique=True
                    ),
                ),
                ("email", models.EmailField(blank=True, max_length=254, verbose_name="email")),
                (
                    "phone",
                    phonenumber_field.modelfields.PhoneNumberField(
                        blank=True, max_length=128, region=None, verbose_name="phone"
                    ),
                ),
                (
                    "whatsapp_username",
                    models.CharField(
                        blank=True,
                        max_length=35,
                        validators=[garita.complexes.validators.validate_whatsapp_username],
                        verbose_name="WhatsApp username",
                    ),
                ),
                (
                    "language",
                    models.CharField(
                        blank=True,
                        choices=[("en", "English"), ("es", "Español")],
                        help_text="Leave empty to use the language of the complex.",
                        max_length=8,
                        verbose_name="language",
                    ),
                ),
                ("moved_in_at", models.DateTimeField(default=django.utils.timezone.now, verbose_name="moved in")),
                ("active", models.BooleanField(default=True, verbose_name="active")),
                (
                    "user",
                    models.OneToOneField(
                        blank=True,
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="resident",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "unit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="residents",
                        to="complexes.unit",
                        verbose_name="unit",
                    ),
                ),
            ],
            options={
                "verbose_name": "resident",
                "verbose_name_plural": "residents",
            },
        ),
        migrations.CreateModel(
            name="Gate",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("name", models.CharField(max_length=120, verbose_name="name")),
                (
                    "phone_endpoint",
                    models.CharField(
                        blank=True,
                        help_text="The gate's phone in the PBX, such as PJSIP/north-gate.",
                        max_length=120,
                        verbose_name="phone endpoint",
                    ),
                ),
                (
                    "complex",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="gates",
                        to="complexes.complex",
                        verbose_name="complex",
                    ),
                ),
            ],
            options={
                "verbose_name": "gate",
                "verbose_name_plural": "gates",
                "constraints": [models.UniqueConstraint(fields=("complex", "name"), name="gate_unique_name")],
            },
        ),
        migrations.AddConstraint(
            model_name="unit",
            constraint=models.UniqueConstraint(fields=("complex", "label"), name="unit_unique_label"),
        ),
    ]
