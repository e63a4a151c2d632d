from celery import shared_task

from sootline.analytics.services.stored_figures import store_stale_figures


@shared_task
def refresh_stale_figures() -> None:
    store_stale_figures()
