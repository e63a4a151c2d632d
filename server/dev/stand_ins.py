# Overrides for a process that must not share state through REDIS_URL or pay for password hashing.
SELF_CONTAINED_SETTINGS = {
    "REDIS_URL": "",
    "CHANNEL_LAYERS": {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}},
    "CELERY_BROKER_URL": "memory://localhost",
    "CELERY_TASK_ALWAYS_EAGER": True,
    "PASSWORD_HASHERS": ["django.contrib.auth.hashers.MD5PasswordHasher"],
}

DISCARDING_EMAIL_BACKEND = "django.core.mail.backends.dummy.EmailBackend"
