from django.db import migrations


class Migration(migrations.Migration):
    """With the default sample the planner overestimates rare terms, and scans the log in place of the trigram index."""

    dependencies = [("visits", "0001_initial")]

    operations = [
        migrations.RunSQL(
            "ALTER TABLE visits_visit ALTER COLUMN search_text SET STATISTICS 1000",
            "ALTER TABLE visits_visit ALTER COLUMN search_text SET STATISTICS -1",
        ),
    ]
