from functools import cache

from django.conf import settings
from django.utils.module_loading import import_string

from sootline.notifications.push.base import PushBackend


@cache
def get_push_backend(platform: str) -> PushBackend:
    """Return the process's instance of `PUSH_BACKENDS[platform]`, which keeps its connection."""
    configuration = settings.PUSH_BACKENDS[platform]
    backend: PushBackend = import_string(configuration["BACKEND"])(**configuration["OPTIONS"])
    return backend
