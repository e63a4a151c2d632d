import logging
from functools import cache

from django.conf import settings
from django.db import Error, connection, models
from redis import Redis, RedisError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5


class ServiceStatus(models.TextChoices):
    OK = "ok"
    UNAVAILABLE = "unavailable"
    NOT_CONFIGURED = "not_configured"


def check_database() -> ServiceStatus:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except Error as error:
        logger.warning("The database is unavailable: %s", error)
        return ServiceStatus.UNAVAILABLE
    return ServiceStatus.OK


def check_redis() -> ServiceStatus:
    if not settings.REDIS_URL:
        return ServiceStatus.NOT_CONFIGURED
    try:
        get_redis_client(settings.REDIS_URL).ping()
    except RedisError as error:
        logger.warning("Redis is unavailable: %s", error)
        return ServiceStatus.UNAVAILABLE
    return ServiceStatus.OK


@cache
def get_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )
