from django.core.management import call_command

from sootline.analytics.models import JobFigures
from sootline.analytics.services.centre_performance import MIN_JOB_COUNT
from sootline.analytics.tests.api import get_analytics
from sootline.jobs.models import CentrePerformance


def test_rebuild_restores_the_figures(history, admin_client):
    expected = get_analytics(admin_client)
    JobFigures.objects.all().delete()

    call_command("rebuild_figures")

    assert get_analytics(admin_client) == expected


def test_rebuild_restores_the_centres_performance(deliver_filter, centre):
    for _ in range(MIN_JOB_COUNT):
        deliver_filter()
    CentrePerformance.objects.all().delete()

    call_command("rebuild_figures")

    assert CentrePerformance.objects.get(centre=centre).usual_turnaround_days == 4
