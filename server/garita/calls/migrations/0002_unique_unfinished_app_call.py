from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_initial"),
        ("calls", "0001_initial"),
        ("complexes", "0003_natural_unit_order"),
    ]

    operations = [
        migrations.AddConstraint(
            model_name="callrecord",
            constraint=models.UniqueConstraint(
                condition=models.Q(models.Q(("status", "ended"), _negated=True), ("channel", "app")),
                fields=("resident",),
                name="call_unique_unfinished_app",
            ),
        ),
    ]
