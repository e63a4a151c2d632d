import pytest
from django.db import transaction

from sootline.accounts.services.organisations import approve_organisation, reject_organisation
from sootline.accounts.tests.factories import OemUserFactory, TechnicianFactory
from sootline.jobs.models import JobAction, JobStatus, StageEvent
from sootline.jobs.services.transitions import transition_job
from sootline.notifications.kinds import get_event_kind
from sootline.notifications.models import Notification, NotificationKind
from sootline.notifications.services import notify_job_transition, notify_job_update


def get_recipients(kind):
    return {notification.recipient for notification in Notification.objects.filter(kind=kind)}


def accept_job(job, actor):
    transition_job(job_id=job.id, actor=actor, action=JobAction.ACCEPT)


def test_status_change_notifies_creator_and_staff_except_actor(
    create_job, oem_user, centre_manager, other_technician
):
    create_job(JobStatus.ACCEPTED)

    assert get_recipients(NotificationKind.JOB_ACCEPTED) == {oem_user, centre_manager}


def test_owner_is_not_notified_of_a_colleagues_job(create_job, organisation):
    colleague = OemUserFactory(organisation=organisation)

    create_job(JobStatus.APPROVED, oem_user=colleague)

    assert get_recipients(NotificationKind.JOB_APPROVED) == {colleague}


def test_owner_is_notified_once_the_creator_has_left(create_job, oem_user, technician):
    colleague = OemUserFactory(organisation=oem_user.organisation)
    job = create_job(JobStatus.CENTRE_SELECTED, oem_user=colleague)
    colleague.is_active = False
    colleague.save()

    accept_job(job, technician)

    assert get_recipients(NotificationKind.JOB_ACCEPTED) == {oem_user}


def test_deactivated_staff_are_not_notified(create_job, centre, technician):
    TechnicianFactory(centre=centre, is_active=False)

    create_job(JobStatus.CENTRE_SELECTED)

    assert get_recipients(NotificationKind.JOB_CENTRE_SELECTED) == {technician}


def test_transfer_notifies_the_new_centre_and_not_the_former(
    create_job, oem_user, technician, centre_manager, other_technician
):
    job = create_job(JobStatus.CENTRE_SELECTED)

    transition_job(
        job_id=job.id,
        actor=technician,
        action=JobAction.TRANSFER,
        centre_id=other_technician.centre_id,
        note="Kiln is full",
    )

    assert get_recipients(NotificationKind.JOB_TRANSFERRED) == {oem_user, other_technician}


def test_rolled_back_transition_leaves_no_notification(create_job, technician):
    job = create_job(JobStatus.CENTRE_SELECTED)

    with transaction.atomic():
        accept_job(job, technician)
        transaction.set_rollback(True)

    assert get_recipients(NotificationKind.JOB_ACCEPTED) == set()


def test_rework_note_is_not_copied_to_the_oem(create_job, oem_user, technician):
    job = create_job(JobStatus.QUALITY_CHECK)

    transition_job(job_id=job.id, actor=technician, action=JobAction.REWORK, note="11.8 kPa")

    assert oem_user.notifications.get(kind=NotificationKind.JOB_REWORK).parameters["reason"] == ""


def test_delivery_with_failed_filters_names_them(create_job, oem_user):
    job = create_job(JobStatus.DELIVERY)

    notify_job_transition(job=job, event=job.events.latest("sequence"), failed_serials=["A", "B"])

    notification = oem_user.notifications.get(kind=NotificationKind.JOB_DELIVERY_WITH_FAILURE)
    assert notification.parameters["failed_serials"] == "A, B"


def test_job_update_notifies_the_named_active_users(create_job, centre, technician):
    former_technician = TechnicianFactory(centre=centre, is_active=False)

    notify_job_update(
        job=create_job(JobStatus.CENTRE_SELECTED),
        kind=NotificationKind.ACCEPTANCE_REMINDER,
        recipient_ids=[technician.id, former_technician.id],
    )

    assert get_recipients(NotificationKind.ACCEPTANCE_REMINDER) == {technician}


def test_approval_notifies_the_organisations_users(admin_user):
    owner = OemUserFactory(organisation__pending=True)
    organisation = owner.organisation

    approve_organisation(
        organisation_id=organisation.id, actor=admin_user, gstin=organisation.gstin
    )

    assert get_recipients(NotificationKind.ORGANISATION_APPROVED) == {owner}


def test_rejection_notification_holds_the_reason(admin_user):
    owner = OemUserFactory(organisation__pending=True)

    reject_organisation(organisation_id=owner.organisation_id, actor=admin_user, reason="No match")

    notification = owner.notifications.get(kind=NotificationKind.ORGANISATION_REJECTED)
    assert notification.parameters["reason"] == "No match"


@pytest.mark.parametrize(
    ("action", "from_status", "to_status", "expected_kind"),
    [
        ("approve", "Submitted", "Approved", "job_approved"),
        ("reject", "Submitted", "Rejected", "job_rejected"),
        ("reject", "CentreSelected", "Approved", "job_returned"),
        ("deactivate_centre", "CentreSelected", "Approved", "job_returned"),
        ("select_centre", "Approved", "CentreSelected", "job_centre_selected"),
        ("transfer", "CentreSelected", "CentreSelected", "job_transferred"),
        ("advance", "Logistics", "Processing", "job_processing"),
        ("rework", "QualityCheck", "Processing", "job_rework"),
        ("advance", "Delivery", "Delivered", "job_delivered"),
        ("decline_dispute", "Disputed", "Delivered", "job_dispute_declined"),
    ],
)
def test_kind_distinguishes_transitions_with_one_target(
    action, from_status, to_status, expected_kind
):
    event = StageEvent(action=action, from_status=from_status, to_status=to_status)

    assert get_event_kind(event) == expected_kind


def test_every_status_has_a_kind():
    kinds = {get_event_kind(StageEvent(to_status=status)) for status in JobStatus}

    assert len(kinds) == len(JobStatus)
