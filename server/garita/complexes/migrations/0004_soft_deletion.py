from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("complexes", "0003_natural_unit_order"),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="unit",
            name="unit_unique_label",
        ),
        migrations.AddField(
            model_name="resident",
            name="is_deleted",
            field=models.BooleanField(db_default=False, default=False, editable=False),
        ),
        migrations.AddField(
            model_name="unit",
            name="is_deleted",
            field=models.BooleanField(db_default=False, default=False, editable=False),
        ),
        migrations.AddConstraint(
            model_name="unit",
            constraint=models.UniqueConstraint(
                condition=models.Q(("is_deleted", False)), fields=("complex", "label"), name="unit_unique_label"
            ),
        ),
    ]
