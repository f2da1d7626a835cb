import django.contrib.postgres.fields
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("visits", "0002_search_statistics"),
    ]

    operations = [
        migrations.AlterField(
            model_name="visit",
            name="conflict_codes",
            field=django.contrib.postgres.fields.ArrayField(
                base_field=models.CharField(
                    choices=[
                        ("pass_used", "The pass was already used"),
                        ("pass_expired", "The pass had expired"),
                        ("pass_revoked", "The pass had been revoked"),
                        ("pass_not_yet_valid", "The pass was not valid yet"),
                        ("photo_required", "A required photo was not taken"),
                        ("feature_disabled", "The feature was not part of the plan"),
                        ("resident_moved_out", "The resident had moved out"),
                        ("unit_deleted", "The unit had been deleted"),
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
    ]
