from django.db import models
from django.db.models import Q

from sootline.core.gstin import GSTIN_PATTERN
from sootline.core.models import BaseModel


class CapacityStatus(models.TextChoices):
    HAS_SPACE = "has_space"
    BUSY = "busy"


class Centre(BaseModel):
    name = models.CharField(max_length=120)
    city = models.CharField(max_length=100)
    address = models.CharField(max_length=500, blank=True)
    phone = models.CharField(max_length=16, blank=True)
    gstin = models.CharField(max_length=15, blank=True)
    latitude = models.FloatField(null=True, blank=True)
    longitude = models.FloatField(null=True, blank=True)
    capacity = models.PositiveSmallIntegerField(
        default=20, help_text="Number of open jobs at which the centre is busy."
    )
    is_active = models.BooleanField(default=True)
    is_accepting_jobs = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.CheckConstraint(name="centre_capacity_positive", condition=Q(capacity__gt=0)),
            models.CheckConstraint(
                name="centre_gstin_format", condition=Q(gstin="") | Q(gstin__regex=GSTIN_PATTERN)
            ),
            models.CheckConstraint(
                name="centre_coordinates_paired",
                condition=Q(latitude__isnull=True, longitude__isnull=True)
                | Q(latitude__isnull=False, longitude__isnull=False),
            ),
            models.CheckConstraint(
                name="centre_coordinates_in_range",
                condition=Q(latitude__range=(-90, 90), longitude__range=(-180, 180)),
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def is_selectable(self) -> bool:
        """Whether a job can be sent or transferred to the centre."""
        return self.is_active and self.is_accepting_jobs
