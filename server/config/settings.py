"""Production settings. A missing variable that has no default stops the process at start-up."""

from config.base_settings import *

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = build_database_settings(env.str("DATABASE_URL"))
MEDIA_ROOT = env.str("MEDIA_ROOT")

REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layer_settings(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL

# For example smtp+tls://user:password@mail.example.com:587; it sets Django's EMAIL_* settings.
vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])

# TLS ends at the reverse proxy, which must overwrite X-Forwarded-Proto.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^api/health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
