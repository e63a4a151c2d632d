from django.db import models


class CentrePerformance(models.Model):
    """Figures of a centre's latest delivered jobs. The row exists once there are enough of them."""

    centre = models.OneToOneField(
        "centres.Centre", primary_key=True, on_delete=models.CASCADE, related_name="performance"
    )
    usual_turnaround_days = models.PositiveIntegerField()
    pass_rate_percent = models.FloatField()

    def __str__(self) -> str:
        return f"Performance of centre {self.centre_id}"
