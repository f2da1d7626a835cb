from django.contrib.postgres.operations import CreateCollation
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("complexes", "0002_search_text"),
    ]

    operations = [
        CreateCollation("natural_order", provider="icu", locale="und-u-kn-true"),
        migrations.AlterField(
            model_name="unit",
            name="label",
            field=models.CharField(db_collation="natural_order", max_length=120, verbose_name="label"),
        ),
    ]
