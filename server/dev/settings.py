"""Development and test settings: no secrets, and stand-ins for Redis, e-mail and push."""

from config.base_settings import *

SECRET_KEY = "development-only-key-that-production-settings-never-use"
# A phone reaches the development server by the computer's LAN address.
ALLOWED_HOSTS = ["*"]
DATABASES = build_database_settings(env.str("DATABASE_URL", default="postgres:///sootline"))
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"]

EMAIL_BACKEND = "dev.mailbox.MailboxBackend"
EMAIL_FILE_PATH = BASE_DIR / "var" / "mailbox"
DEFAULT_FROM_EMAIL = "Sootline <no-reply@sootline.example>"

FAKE_PUSH_BACKEND = {"BACKEND": "dev.push.FakePushBackend", "OPTIONS": {}}
PUSH_BACKENDS = {"android": FAKE_PUSH_BACKEND, "ios": FAKE_PUSH_BACKEND} | PUSH_BACKENDS
LOGGING["loggers"]["dev"] = {"level": "INFO"}

# The end-to-end suites send every request from one loopback address, and invite as one admin.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] |= dict.fromkeys(
    ["registration", "reset_request_address", "invitation"], "10000/hour"
)

REDIS_URL = env.str("REDIS_URL", default="")
if REDIS_URL:
    CHANNEL_LAYERS = build_channel_layer_settings(REDIS_URL)
    CELERY_BROKER_URL = REDIS_URL
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_TASK_ALWAYS_EAGER = True
    # Without a broker host, kombu prints a warning on the first eager task.
    CELERY_BROKER_URL = "memory://localhost"
