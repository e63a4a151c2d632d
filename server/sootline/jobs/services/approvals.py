from collections.abc import Iterable
from typing import NotRequired, TypedDict
from uuid import UUID

from django.http import Http404

from sootline.accounts.models import User
from sootline.core.errors import ConflictError, NotFoundError
from sootline.jobs.models import JobAction
from sootline.jobs.services.transitions import transition_job


class JobApproval(TypedDict):
    id: UUID
    version: NotRequired[int]


class ApprovalResult(TypedDict):
    id: UUID
    error_code: str | None


def approve_jobs(*, approvals: Iterable[JobApproval], actor: User) -> list[ApprovalResult]:
    """Approve each job in its own transaction, so that one refusal does not undo the others."""
    return [
        {"id": approval["id"], "error_code": attempt_approval(approval=approval, actor=actor)}
        for approval in approvals
    ]


def attempt_approval(*, approval: JobApproval, actor: User) -> str | None:
    """Return the code of the refusal, or None if the job was approved."""
    try:
        transition_job(
            job_id=approval["id"],
            actor=actor,
            action=JobAction.APPROVE,
            version=approval.get("version"),
        )
    except Http404:
        return NotFoundError.default_code
    except ConflictError as error:
        return error.default_code
    return None
