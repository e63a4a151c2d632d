from datetime import timedelta
from random import Random
from typing import Any

from django.core.management import BaseCommand, CommandError
from django.db import transaction
from django.db.models import F
from django.test import override_settings
from django.utils import timezone

from dev.demo.accounts import DemoAccounts
from dev.demo.job_runner import JobRunner
from dev.demo.scenarios import build_job_plans
from dev.demo.schedule import build_step_times
from dev.stand_ins import DISCARDING_EMAIL_BACKEND
from sootline.accounts.models import User
from sootline.notifications.models import Notification

RANDOM_SEED = 7
UNREAD_PERIOD = timedelta(hours=4)


class Command(BaseCommand):
    help = "Fill an empty database with demo accounts, centres and a year of jobs."

    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.exists():
            raise CommandError("The database already has users. seed_demo needs an empty one.")
        self.stdout.write("Creating demo data...")
        with override_settings(EMAIL_BACKEND=DISCARDING_EMAIL_BACKEND):
            job_count = create_demo_data()
        self.stdout.write(f"Created {job_count} demo jobs.")


# One transaction, so that an interrupted run leaves the database empty for the next.
@transaction.atomic
def create_demo_data() -> int:
    now, random = timezone.now(), Random(RANDOM_SEED)
    accounts = DemoAccounts()
    accounts.create_records(now)

    timed_plans = [(plan, build_step_times(plan, now, random)) for plan in build_job_plans(random)]
    # Ticket numbers follow the order of submission.
    timed_plans.sort(key=lambda timed_plan: timed_plan[1][0])
    for plan, step_times in timed_plans:
        JobRunner(plan, accounts, random).run_steps(step_times)

    accounts.pause_centres()
    Notification.objects.filter(created_at__lt=now - UNREAD_PERIOD).update(read_at=F("created_at"))
    return len(timed_plans)
