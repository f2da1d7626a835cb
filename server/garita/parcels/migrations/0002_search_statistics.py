from django.db import migrations

SET_STATISTICS_SQL = "ALTER TABLE parcels_parcel ALTER COLUMN search_text SET STATISTICS {}"


class Migration(migrations.Migration):
    """A larger sample lets the planner see that a tracking number is rare, and choose the trigram index."""

    dependencies = [("parcels", "0001_initial")]

    operations = [migrations.RunSQL(SET_STATISTICS_SQL.format(1000), SET_STATISTICS_SQL.format(-1))]
