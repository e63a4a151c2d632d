from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.core.serializers import validate_input
from sootline.jobs.image_urls import URL_LIFETIME
from sootline.jobs.models import ImageKind
from sootline.jobs.selectors.files import describe_image, get_signed_image_file
from sootline.jobs.serializers.files import ImageUploadSerializer, JobImageSerializer
from sootline.jobs.services.images import (
    delete_after_image,
    upload_after_image,
    upload_attachment_image,
    upload_intake_image,
)
from sootline.jobs.views.responses import (
    FileContentNegotiation,
    create_image_url_builder,
    get_creation_status,
)


class JobImageUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadJobImage",
        request=ImageUploadSerializer,
        responses={200: JobImageSerializer, 201: JobImageSerializer},
    )
    def post(self, request: Request, job_id: UUID) -> Response:
        """Upload an after image for a filter, or any other image for a later request to name.

        A repeated request returns the image with 200.
        """
        data = validate_input(ImageUploadSerializer, request.data)
        arguments = {
            "job_id": job_id,
            "image_id": data["id"],
            "file": data["file"],
            "actor": get_actor(request),
        }
        if data["kind"] == ImageKind.INTAKE:
            image, is_created = upload_intake_image(**arguments)
        elif data["kind"] == ImageKind.AFTER:
            image, is_created = upload_after_image(
                filter_id=data["filter_id"], round_number=data.get("round_number"), **arguments
            )
        else:
            image, is_created = upload_attachment_image(kind=data["kind"], **arguments)
        description = describe_image(
            image=image, qc_round=image.qc_round, image_urls=create_image_url_builder(request)
        )
        return Response(description, get_creation_status(is_created=is_created))


class JobImageView(APIView):
    @extend_schema(operation_id="deleteJobImage", responses={204: None})
    def delete(self, request: Request, job_id: UUID, image_id: UUID) -> Response:
        """Delete an after image of an open round."""
        delete_after_image(job_id=job_id, image_id=image_id, actor=get_actor(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class SignedImageView(APIView):
    authentication_classes = []
    permission_classes = []
    content_negotiation_class = FileContentNegotiation

    @extend_schema(operation_id="getImage", responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, token: str) -> HttpResponse:
        """Return the file of a `url` or `thumbnail_url`. The token is its only credential."""
        headers = {
            "Content-Type": "image/jpeg",
            "Cache-Control": f"private, max-age={URL_LIFETIME.total_seconds():.0f}",
        }
        with get_signed_image_file(token=token).open("rb") as file:
            return HttpResponse(file.read(), headers=headers)
