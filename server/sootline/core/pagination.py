from collections.abc import Iterable, Sequence
from typing import Any

from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import QuerySet
from django.http import QueryDict
from rest_framework.exceptions import NotFound
from rest_framework.pagination import Cursor, CursorPagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.core.errors import InvalidFieldError


class OpaqueCursorPagination(CursorPagination):
    """Pages as `{results, next}`; the client passes `next` back as the `cursor` parameter.

    The queryset's own `order_by` is the page order. Its first field must never change.
    """

    page_size = 25
    page_size_query_param = "page_size"
    max_page_size = 100

    def get_ordering(
        self, request: Request, queryset: QuerySet[Any], view: APIView | None
    ) -> tuple[str, ...]:
        return tuple(str(field) for field in queryset.query.order_by)

    def paginate_queryset(
        self, queryset: QuerySet[Any] | Sequence[Any], request: Request, view: APIView | None = None
    ) -> list[Any] | None:
        try:
            return super().paginate_queryset(queryset, request, view)
        except (DataError, NotFound, ValidationError, ValueError) as error:
            raise InvalidFieldError(
                field="cursor", code="invalid", detail="cursor is not a value of `next`."
            ) from error

    def encode_cursor(self, cursor: Cursor) -> str:
        query_string = super().encode_cursor(cursor).partition("?")[2]
        return str(QueryDict(query_string)[self.cursor_query_param])

    def get_paginated_response(self, data: Sequence[Any]) -> Response:
        return Response({"results": data, "next": self.get_next_link()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }


class SinglePagePagination(OpaqueCursorPagination):
    """The same envelope for a short list that is ranked in Python; `next` is always null."""

    def paginate_queryset(
        self, queryset: Iterable[Any], request: Request, view: APIView | None = None
    ) -> list[Any]:
        return list(queryset)

    def get_next_link(self) -> None:
        return None

    def get_schema_operation_parameters(self, view: APIView) -> list[Any]:
        return []
