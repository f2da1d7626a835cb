import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("complexes", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="staff",
            name="complex",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="staff",
                to="complexes.complex",
                verbose_name="complex",
            ),
        ),
        migrations.AddField(
            model_name="staff",
            name="gate",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="staff",
                to="complexes.gate",
                verbose_name="gate",
            ),
        ),
        migrations.AddField(
            model_name="staff",
            name="user",
            field=models.OneToOneField(
                on_delete=django.db.models.deletion.PROTECT,
                related_name="staff",
                to=settings.AUTH_USER_MODEL,
                verbose_name="user",
            ),
        ),
        migrations.AddField(
            model_name="staffsession",
            name="gate",
            field=models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name="+", to="complexes.gate"),
        ),
        migrations.AddField(
            model_name="staffsession",
            name="staff",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE, related_name="sessions", to="accounts.staff"
            ),
        ),
    ]
