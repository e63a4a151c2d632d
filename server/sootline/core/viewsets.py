from typing import Any

from django.db.models import QuerySet
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.viewsets import GenericViewSet


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)


class ApiViewSet(GenericViewSet[Any]):
    """A viewset whose records have UUIDs. `serializer_class` is its response serializer."""

    lookup_value_converter = "uuid"

    def build_page_response(self, rows: QuerySet[Any] | list[Any]) -> Response:
        page = self.paginate_queryset(rows)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)
