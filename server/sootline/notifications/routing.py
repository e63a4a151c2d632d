from django.urls import path

from sootline.notifications.consumers import UpdatesConsumer

websocket_urlpatterns = [path("ws", UpdatesConsumer.as_asgi())]
