from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_initial"),
        ("chat", "0001_initial"),
        ("complexes", "0002_search_text"),
        ("media", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="message",
            name="is_mailed",
            field=models.BooleanField(db_default=False, default=False),
        ),
        migrations.AddIndex(
            model_name="message",
            index=models.Index(
                condition=models.Q(("is_mailed", False), ("read_at", None), ("sender", "gate")),
                fields=["sent_at"],
                name="message_unmailed",
            ),
        ),
    ]
