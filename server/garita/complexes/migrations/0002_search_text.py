from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("complexes", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="resident",
            name="search_text",
            field=models.TextField(default="", editable=False),
        ),
    ]
