import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from sootline.core.logs import AccessLogMiddleware
from sootline.core.middleware import BodySizeLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = AccessLogMiddleware(BodySizeLimitMiddleware(get_asgi_application()))

# Django would import the views during the first request. A broken release must fail at start-up.
import_module(settings.ROOT_URLCONF)

# This module imports models, so it must follow Django's setup in get_asgi_application.
from sootline.notifications.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)
