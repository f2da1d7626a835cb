import django.contrib.postgres.indexes
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0001_trigram_extension"),
        ("complexes", "0002_search_text"),
        ("passes", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="pass",
            name="search_text",
            field=models.TextField(default="", editable=False),
        ),
        migrations.AddIndex(
            model_name="pass",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_text"], name="pass_search", opclasses=["gin_trgm_ops"]
            ),
        ),
    ]
