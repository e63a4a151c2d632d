"""Development and test settings: no secrets, and stand-ins for Redis and e-mail."""

from config.base_settings import *

SECRET_KEY = "development-only-key-that-production-settings-never-use"
# A phone reaches the development server by the computer's LAN address.
ALLOWED_HOSTS = ["*"]
DATABASES = build_database_settings(env.str("DATABASE_URL", default="postgres:///sootline"))
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"]

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

# The end-to-end suites register every organisation from one loopback address.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]["registration"] = "10000/hour"

if REDIS_URL := env.str("REDIS_URL", default=""):
    CACHES = build_cache_settings(REDIS_URL)
    CELERY_BROKER_URL = REDIS_URL
else:
    CELERY_TASK_ALWAYS_EAGER = True
