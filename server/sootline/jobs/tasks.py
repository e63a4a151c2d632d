from celery import shared_task

from sootline.jobs.services.images import delete_expired_held_images


@shared_task
def delete_expired_images() -> None:
    delete_expired_held_images()
