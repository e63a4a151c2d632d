"""Invalidation events for WebSocket clients. They carry ids only, and go out after commit."""

import asyncio
from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from sootline.accounts.models import User
from sootline.core.roles import Role
from sootline.jobs.models import Job

ADMIN_GROUP = "admins"
ACCOUNT_CHANGED = "account.changed"
# Bounds the delay that an unreachable channel layer adds to a request.
PUBLISH_TIMEOUT_SECONDS = 0.5

Event = dict[str, str]

# The event loop holds only weak references to its tasks.
_running_tasks: set[asyncio.Task[None]] = set()


def get_group_names(user: User) -> set[str]:
    """Return the channel layer groups whose events `user` may receive."""
    group_names = {f"user.{user.id}"}
    if user.role == Role.ADMIN:
        group_names.add(ADMIN_GROUP)
    elif user.role == Role.OEM:
        group_names.add(f"organisation.{user.organisation_id}")
    else:
        group_names.add(f"centre.{user.centre_id}")
    return group_names


def publish_job_change(
    *, job: Job, former_centre_id: UUID | None = None, notified_user_ids: Iterable[UUID] = ()
) -> None:
    """Publish to all who see `job`, and to a centre that this change has just removed from it."""
    centre_groups = [
        f"centre.{centre_id}" for centre_id in (job.centre_id, former_centre_id) if centre_id
    ]
    job_events = {
        group_name: {"type": "job.changed", "job_id": str(job.id)}
        for group_name in (ADMIN_GROUP, f"organisation.{job.organisation_id}", *centre_groups)
    }
    _publish_on_commit(job_events | _build_notification_events(notified_user_ids))


def publish_organisation_change(
    *, organisation_id: UUID, notified_user_ids: Iterable[UUID] = ()
) -> None:
    organisation_events = {
        f"organisation.{organisation_id}": {"type": ACCOUNT_CHANGED},
        ADMIN_GROUP: {"type": "organisation.changed", "organisation_id": str(organisation_id)},
    }
    _publish_on_commit(organisation_events | _build_notification_events(notified_user_ids))


def publish_account_change(*, user_id: UUID) -> None:
    """Make the user's sockets authenticate again, which closes them or updates their groups."""
    _publish_on_commit({f"user.{user_id}": {"type": ACCOUNT_CHANGED}})


def publish_notifications_change(*, user_id: UUID) -> None:
    _publish_on_commit(_build_notification_events([user_id]))


def _build_notification_events(user_ids: Iterable[UUID]) -> dict[str, Event]:
    return {f"user.{user_id}": {"type": "notifications.changed"} for user_id in user_ids}


def _publish_on_commit(events_by_group: dict[str, Event]) -> None:
    # A failure is logged and not raised: the write has committed, and clients refetch on reconnect.
    transaction.on_commit(lambda: async_to_sync(_publish_events)(events_by_group), robust=True)


async def _publish_events(events_by_group: dict[str, Event]) -> None:
    """Stop waiting after PUBLISH_TIMEOUT_SECONDS, but let the server's event loop finish sending.

    A socket outlives a short stall, so its client would not refetch after a cancelled event.
    """
    task = asyncio.create_task(_send_events(events_by_group))
    _running_tasks.add(task)
    task.add_done_callback(_running_tasks.discard)
    await asyncio.wait_for(asyncio.shield(task), PUBLISH_TIMEOUT_SECONDS)


async def _send_events(events_by_group: dict[str, Event]) -> None:
    channel_layer = get_channel_layer()
    async with asyncio.TaskGroup() as tasks:
        for group_name, event in events_by_group.items():
            message = {"type": "forward.event", "group_name": group_name, "event": event}
            tasks.create_task(channel_layer.group_send(group_name, message))
