"""Production settings. A missing variable that has no default stops the process at start-up."""

from config.base_settings import *
from config.storage import build_s3_storage_settings

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = build_database_settings(env.str("DATABASE_URL"))

ROOT_URLCONF = "config.production_urls"

if env.str("S3_BUCKET", default=""):
    STORAGES = build_s3_storage_settings(env)
else:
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
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

SILENCED_SYSTEM_CHECKS = [
    # XFrameOptionsMiddleware: the only page is the portal's, whose policy sets frame-ancestors.
    "security.W002",
    # CsrfViewMiddleware: clients send a bearer token, and the server sets no cookie.
    "security.W003",
]
