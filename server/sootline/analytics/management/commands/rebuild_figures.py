from django.core.management.base import BaseCommand

from sootline.accounts.models import Organisation
from sootline.analytics.services.stored_figures import (
    rebuild_filter_summaries,
    rebuild_job_figures,
)


class Command(BaseCommand):
    help = "Recompute the figures of jobs, centres and filters, after a change to their rules."

    def handle(self, *args: object, **options: object) -> None:
        rebuild_job_figures()
        for organisation_id in Organisation.objects.values_list("id", flat=True):
            rebuild_filter_summaries(organisation_id)
