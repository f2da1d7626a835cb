import uuid

from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Release",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("platform", models.CharField(choices=[("android", "Android"), ("ios", "Ios")], max_length=10)),
                ("runtime_version", models.TextField()),
                ("app_version", models.TextField()),
                ("manifest", models.TextField()),
                ("signature", models.TextField()),
                ("created_at", models.DateTimeField()),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
