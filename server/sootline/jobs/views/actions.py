from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.core.permissions import IsAdmin
from sootline.core.serializers import validate_input
from sootline.jobs.models import JobAction
from sootline.jobs.serializers.actions import (
    AcceptanceSerializer,
    AdvanceSerializer,
    CentreSelectionSerializer,
    DisputeSerializer,
    FilterActionSerializer,
    JobActionSerializer,
    ReasonedActionSerializer,
    TransferActionSerializer,
)
from sootline.jobs.serializers.approvals import ApprovalResultSerializer, BulkApprovalSerializer
from sootline.jobs.serializers.detail import JobDetailSerializer
from sootline.jobs.services.approvals import approve_jobs
from sootline.jobs.services.transitions import transition_job
from sootline.jobs.views.responses import build_job_detail

ACTION_SERIALIZERS: dict[JobAction, type[JobActionSerializer]] = {
    JobAction.APPROVE: JobActionSerializer,
    JobAction.REJECT: ReasonedActionSerializer,
    JobAction.RESUBMIT: JobActionSerializer,
    JobAction.SELECT_CENTRE: CentreSelectionSerializer,
    JobAction.ACCEPT: AcceptanceSerializer,
    JobAction.TRANSFER: TransferActionSerializer,
    JobAction.ADVANCE: AdvanceSerializer,
    JobAction.REWORK: FilterActionSerializer,
    JobAction.CLOSE: JobActionSerializer,
    JobAction.DISPUTE: DisputeSerializer,
    JobAction.DECLINE_DISPUTE: ReasonedActionSerializer,
    JobAction.CANCEL: ReasonedActionSerializer,
}


class JobActionView(APIView):
    """Apply one action of the transition table, which also decides the roles that may take it."""

    # Set for each route through `as_view`.
    job_action: JobAction = JobAction.ADVANCE
    serializer_class: type[JobActionSerializer] = AdvanceSerializer

    @extend_schema(responses=JobDetailSerializer)
    def post(self, request: Request, job_id: UUID) -> Response:
        arguments = validate_input(self.serializer_class, request.data)
        records = transition_job(
            job_id=job_id, actor=get_actor(request), action=self.job_action, **arguments
        )
        return Response(build_job_detail(request, records))


class BulkApprovalView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="approveJobs",
        request=BulkApprovalSerializer,
        responses=ApprovalResultSerializer(many=True),
    )
    def post(self, request: Request) -> Response:
        """Approve several jobs, and return a result for each in the same order."""
        data = validate_input(BulkApprovalSerializer, request.data)
        return Response(approve_jobs(approvals=data["jobs"], actor=get_actor(request)))
