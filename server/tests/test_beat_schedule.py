import pytest
from django.conf import settings
from django.utils.module_loading import import_string


@pytest.mark.parametrize("entry_name", settings.CELERY_BEAT_SCHEDULE)
def test_scheduled_task_exists(entry_name):
    task_name = settings.CELERY_BEAT_SCHEDULE[entry_name]["task"]

    assert import_string(task_name).name == task_name
