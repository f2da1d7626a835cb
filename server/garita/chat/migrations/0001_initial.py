import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("complexes", "0001_initial"),
        ("media", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ChatThread",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("search_text", models.TextField(default="", editable=False)),
                ("last_message_at", models.DateTimeField(blank=True, null=True)),
                ("unread_for_gate", models.PositiveIntegerField(default=0)),
                (
                    "complex",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="chat_threads", to="complexes.complex"
                    ),
                ),
                (
                    "unit",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE, related_name="chat_thread", to="complexes.unit"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Message",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("sender", models.CharField(choices=[("resident", "Resident"), ("gate", "Gate")], max_length=10)),
                ("sender_name", models.CharField(max_length=120)),
                ("text", models.CharField(blank=True, max_length=1000)),
                ("sent_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("read_at", models.DateTimeField(blank=True, null=True)),
                (
                    "photo",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="messages",
                        to="media.photo",
                    ),
                ),
                (
                    "resident",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="messages",
                        to="complexes.resident",
                    ),
                ),
                (
                    "staff",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="messages",
                        to="accounts.staff",
                    ),
                ),
                (
                    "thread",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="messages",
                        to="chat.chatthread",
                    ),
                ),
            ],
        ),
        migrations.AddField(
            model_name="chatthread",
            name="last_message",
            field=models.ForeignKey(
                blank=True, null=True, on_delete=django.db.models.deletion.SET_NULL, related_name="+", to="chat.message"
            ),
        ),
        migrations.AddIndex(
            model_name="message",
            index=models.Index(fields=["thread", "-sent_at", "-id"], name="message_recent"),
        ),
        migrations.AddIndex(
            model_name="message",
            index=models.Index(
                condition=models.Q(("read_at", None)), fields=["thread", "sender"], name="message_unread"
            ),
        ),
        migrations.AddIndex(
            model_name="chatthread",
            index=models.Index(fields=["complex", "-last_message_at", "-id"], name="thread_recent"),
        ),
        migrations.AddIndex(
            model_name="chatthread",
            index=models.Index(
                condition=models.Q(("unread_for_gate__gt", 0)), fields=["complex"], name="thread_unread"
            ),
        ),
    ]
