from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.core.serializers import validate_input
from sootline.jobs.selectors.filters import describe_filters, list_rounds
from sootline.jobs.serializers.quality_check import JobFilterSerializer, QcValuesSerializer
from sootline.jobs.services.quality_check import update_qc_values


class JobFilterView(APIView):
    @extend_schema(
        operation_id="updateQcValues", request=QcValuesSerializer, responses=JobFilterSerializer
    )
    def patch(self, request: Request, job_id: UUID, filter_id: UUID) -> Response:
        """Save some or all QC values of the filter's open round.

        Values that the round already holds succeed, whatever has happened to the job since.
        """
        actor = get_actor(request)
        values = validate_input(QcValuesSerializer, request.data)
        version = values.pop("version", None)
        round_number = values.pop("round_number", None)
        is_increase_confirmed = values.pop("is_increase_confirmed", False)
        job = update_qc_values(
            job_id=job_id,
            filter_id=filter_id,
            values=values,
            actor=actor,
            version=version,
            round_number=round_number,
            is_increase_confirmed=is_increase_confirmed,
        )
        rounds = [qc_round for qc_round in list_rounds(job=job) if qc_round.filter_id == filter_id]
        return Response(describe_filters(job=job, rounds=rounds, actor=actor)[0])
