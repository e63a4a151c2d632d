import uuid
from collections.abc import Mapping

from django.db import models
from django.utils import timezone


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


def apply_changes(instance: models.Model, changes: Mapping[str, object]) -> None:
    """Set the fields that `changes` names and save only those."""
    for field, value in changes.items():
        setattr(instance, field, value)
    instance.save(update_fields=changes)
