from celery import shared_task

from sootline.jobs.services.images import delete_expired_held_images
from sootline.jobs.services.reminders import send_due_reminders


@shared_task
def delete_expired_images() -> None:
    delete_expired_held_images()


@shared_task
def send_reminders() -> None:
    send_due_reminders()
