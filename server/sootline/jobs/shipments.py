"""The shipment details that a stage event can carry."""

from sootline.jobs.models import JobAction, JobStatus

TRANSPORT_FIELDS = ("carrier", "docket_number", "challan_number", "eway_bill_number")
EMPTY_SHIPMENT = dict.fromkeys((*TRANSPORT_FIELDS, "receiver_name"), "")

FIELDS_BY_STATUS: dict[str, tuple[str, ...]] = {
    JobStatus.LOGISTICS: TRANSPORT_FIELDS,
    JobStatus.DELIVERY: TRANSPORT_FIELDS,
    JobStatus.DELIVERED: ("receiver_name", "receiver_image_id"),
}


def get_shipment_fields(*, action: str, to_status: str) -> tuple[str, ...]:
    """Return the request fields that apply to an event; none unless it moves the filters."""
    return FIELDS_BY_STATUS.get(to_status, ()) if action == JobAction.ADVANCE else ()
