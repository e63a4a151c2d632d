"""The API and the built portal. In development, Vite serves the portal."""

from config import urls
from sootline.core import portal

urlpatterns = [*urls.urlpatterns, *portal.urlpatterns]

handler404 = urls.handler404
