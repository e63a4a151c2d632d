from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from sootline.accounts.authentication import get_actor
from sootline.core.pagination import OpaqueCursorPagination
from sootline.core.serializers import validate_input
from sootline.core.viewsets import ApiViewSet
from sootline.jobs.limits import MAX_COMMENT_PAGE_BYTES
from sootline.jobs.selectors.comments import describe_comments, get_comment_row, list_comment_rows
from sootline.jobs.serializers.comments import CommentInputSerializer, CommentSerializer
from sootline.jobs.services.comments import create_comment
from sootline.jobs.views.responses import create_image_url_builder, get_creation_status


class CommentViewSet(ApiViewSet):
    @extend_schema(operation_id="listComments", responses=CommentSerializer(many=True))
    def list(self, request: Request, job_id: UUID) -> Response:
        """List the job's comments, newest first. A page of long comments has fewer rows."""
        comment_rows = list_comment_rows(job_id=job_id, actor=get_actor(request))
        image_urls = create_image_url_builder(request)
        paginator = OpaqueCursorPagination()
        while True:
            rows = paginator.paginate_queryset(comment_rows, request) or []
            comments = describe_comments(rows=rows, image_urls=image_urls)
            response = paginator.get_paginated_response(comments)
            size_bytes = len(JSONRenderer().render(response.data))
            if size_bytes <= MAX_COMMENT_PAGE_BYTES or len(rows) == 1:
                return response
            paginator.page_size = paginator.max_page_size = len(rows) // 2

    @extend_schema(
        operation_id="createComment",
        request=CommentInputSerializer,
        responses={200: CommentSerializer, 201: CommentSerializer},
    )
    def create(self, request: Request, job_id: UUID) -> Response:
        """Add a comment whose images are uploaded. A repeated request returns it with 200."""
        actor = get_actor(request)
        data = validate_input(CommentInputSerializer, request.data)
        comment, is_created = create_comment(job_id=job_id, actor=actor, **data)
        row = get_comment_row(comment)
        [description] = describe_comments(rows=[row], image_urls=create_image_url_builder(request))
        return Response(description, get_creation_status(is_created=is_created))
