from typing import Any

from django.db.models import QuerySet
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.viewsets import GenericViewSet


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)


# `serializer_class` is the response's serializer. This is no docstring, since drf-spectacular
# would publish one as the description of each route that has none.
class ApiViewSet(GenericViewSet[Any]):
    lookup_value_converter = "uuid"

    def build_page_response(self, rows: QuerySet[Any] | list[Any]) -> Response:
        page = self.paginate_queryset(rows)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)
