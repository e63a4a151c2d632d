from django.db import migrations
from django.db.models import F, Q


def backfill_first_approved_at(apps, schema_editor):
    # Only an approved organisation can have submitted a job.
    apps.get_model("accounts", "Organisation").objects.filter(
        Q(status="Approved") | Q(jobs__isnull=False)
    ).update(first_approved_at=F("created_at"))


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0002_mail_invitations_and_throttles"),
        ("jobs", "0001_initial"),
    ]

    operations = [migrations.RunPython(backfill_first_approved_at, migrations.RunPython.noop)]
