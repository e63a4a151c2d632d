import os

from django.core.asgi import get_asgi_application

from sootline.core.middleware import BodySizeLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = BodySizeLimitMiddleware(get_asgi_application())
