"""Settings common to production (config.settings) and development (dev.settings)."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent


def build_database_settings(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url, engine="sootline.core.postgresql")
    options = database.setdefault("OPTIONS", {})
    options.setdefault("connect_timeout", 5)
    # The pool replaces persistent connections, so CONN_MAX_AGE stays 0.
    options["pool"] = {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=25),
        # Shorter than the clients' 15 s, so that they receive the 503.
        "timeout": env.float("DATABASE_POOL_TIMEOUT_SECONDS", default=10),
        # Ends the exponential backoff, which would otherwise outlast an outage by minutes.
        "reconnect_timeout": 2,
    }
    return {"default": database}


def build_channel_layer_settings(redis_url: str) -> dict[str, Any]:
    host = {
        "address": redis_url,
        "socket_connect_timeout": 1,
        # Longer than the layer's 5 s blocking read, or every idle WebSocket would be dropped.
        "socket_timeout": 15,
        "max_connections": 1000,
    }
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            # A socket closes when its access token expires, so older memberships are stale.
            "CONFIG": {"hosts": [host], "group_expiry": 60 * 60},
        }
    }


INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "auditlog",
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
    "sootline.core",
    "sootline.centres",
    "sootline.accounts",
    "sootline.notifications",
    "sootline.jobs",
    "sootline.analytics",
    "sootline.reports",
    "sootline.audit",
]

MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.security.SecurityMiddleware",
]

ROOT_URLCONF = "config.urls"
PORTAL_ROOT = Path(env.str("PORTAL_ROOT", default=str(BASE_DIR.parent / "portal" / "dist")))
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "Asia/Kolkata"
USE_I18N = False

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        # The only templates are plain-text e-mails, where escaping would corrupt "R&D".
        "OPTIONS": {"autoescape": False},
    }
]
EMAIL_TIMEOUT = 10

# A larger body goes to a temporary file. At Django's 2.5 MB, each photo that is being uploaded
# would be in memory twice: as the request's body and as its parsed file.
FILE_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024

AUDITLOG_STORE_JSON_CHANGES = True
# An entry keeps a centre's or organisation's name as it was, instead of its id.
AUDITLOG_USE_FK_STRING_REPRESENTATION = True

CORS_EXPOSE_HEADERS = ["Content-Disposition", "Retry-After", "X-Request-ID"]

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["sootline.core.hashers.LowMemoryArgon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=30),
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "sootline.accounts.authentication.SessionTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["sootline.core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["sootline.core.renderers.SurrogateSafeJSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "sootline.core.pagination.OpaqueCursorPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
    # If this were None, a client's own X-Forwarded-For header would be its throttle key.
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
    "DEFAULT_THROTTLE_RATES": {
        "failed_sign_in_account": "10/hour",
        "failed_sign_in_address": "200/hour",
        "failed_code_account": "25/day",
        "failed_code_address": "200/hour",
        "reset_request_account": "5/hour",
        "reset_request_address": "100/hour",
        "registration": "60/hour",
        "invitation": "50/day",
    },
}

DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "sootline.core.exception_handler.ApiExceptionHandler",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Sootline API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/api",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "CleaningMethod": "sootline.jobs.models.CleaningMethod",
        "ReportSource": "sootline.jobs.models.ReportSource",
        "FailureReason": "sootline.jobs.models.FailureReason",
        "FilterType": "sootline.jobs.models.FilterType",
        "ImageKind": "sootline.jobs.models.ImageKind",
        "JobAction": "sootline.jobs.models.JobAction",
        "JobStatus": "sootline.jobs.models.JobStatus",
        "RequirementCode": "sootline.jobs.models.RequirementCode",
        "NotificationKind": "sootline.notifications.models.NotificationKind",
        "PushPlatform": "sootline.notifications.models.PushPlatform",
        "OrganisationStatus": "sootline.accounts.models.OrganisationStatus",
        "UsageUnit": "sootline.analytics.models.UsageUnit",
        "EstimateBasis": "sootline.analytics.models.EstimateBasis",
        "Capability": "sootline.accounts.capabilities.Capability",
        "AuditAction": "sootline.audit.subjects.AuditAction",
        "AuditSubjectType": "sootline.audit.subjects.AuditSubjectType",
        "ServiceStatus": "sootline.core.health.ServiceStatus",
        "Role": "sootline.core.roles.Role",
        "EmployeeRole": "sootline.accounts.serializers.users.EMPLOYEE_ROLE_CHOICES",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "sootline.core.schema.require_response_fields",
        "sootline.core.schema.add_error_responses",
    ],
}

CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_IGNORE_RESULT = True
# The worker and beat keep LOGGING, and so its redaction.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# With the broker down, enqueueing fails within a second instead of blocking the request.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "socket_connect_timeout": 1,
    "socket_timeout": 1,
    "max_retries": 0,
}
CELERY_BEAT_SCHEDULE = {
    "send-due-pushes": {
        "task": "sootline.notifications.tasks.send_due_pushes",
        "schedule": 15,
        "options": {"expires": 15},
    },
    "send-due-emails": {
        "task": "sootline.accounts.tasks.send_due_emails",
        "schedule": 15,
        "options": {"expires": 15},
    },
    "refresh-stale-figures": {
        "task": "sootline.analytics.tasks.refresh_stale_figures",
        "schedule": 60,
        "options": {"expires": 60},
    },
    "delete-expired-account-records": {
        "task": "sootline.accounts.tasks.delete_expired_records",
        "schedule": crontab(minute=30),
    },
    "send-reminders": {
        "task": "sootline.jobs.tasks.send_reminders",
        # Working hours only, so that no reminder arrives at night.
        "schedule": crontab(minute=0, hour="9-19"),
    },
    "delete-expired-images": {
        "task": "sootline.jobs.tasks.delete_expired_images",
        "schedule": crontab(hour=3, minute=0),
    },
}

# Push to a platform is off until its credentials are set.
PUSH_BACKENDS: dict[str, dict[str, Any]] = {}
if env.str("FCM_SERVICE_ACCOUNT_FILE", default=""):
    PUSH_BACKENDS["android"] = {
        "BACKEND": "sootline.notifications.push.fcm.FcmBackend",
        "OPTIONS": {
            "service_account_file": env.str("FCM_SERVICE_ACCOUNT_FILE"),
            "base_url": env.str("FCM_BASE_URL", default="https://fcm.googleapis.com"),
        },
    }
if env.str("APNS_KEY_FILE", default=""):
    PUSH_BACKENDS["ios"] = {
        "BACKEND": "sootline.notifications.push.apns.ApnsBackend",
        "OPTIONS": {
            "key_file": env.str("APNS_KEY_FILE"),
            "key_id": env.str("APNS_KEY_ID"),
            "team_id": env.str("APNS_TEAM_ID"),
            "bundle_id": env.str("APNS_BUNDLE_ID"),
            "base_url": env.str("APNS_BASE_URL", default="https://api.push.apple.com"),
        },
    }

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "sootline.core.logs.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s",
        }
    },
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "formatter": "redacting"},
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "redacting",
            "stream": "ext://sys.stdout",
        },
    },
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "sootline.access": {"handlers": ["stdout"], "level": "INFO", "propagate": False},
        # sootline.access replaces uvicorn's access log, which would print signed image URLs.
        "uvicorn.access": {"handlers": [], "propagate": False},
        "uvicorn": {"handlers": ["stderr"], "level": "WARNING", "propagate": False},
        # The access log already lists 4xx responses.
        "django.request": {"level": "ERROR"},
        # httpx logs each URL, and an APNs URL holds the device token.
        "httpx": {"level": "WARNING"},
    },
}
