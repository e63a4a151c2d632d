from django.db import models


class Role(models.TextChoices):
    OEM = "oem"
    ADMIN = "admin"
    CENTRE_MANAGER = "centre_manager"
    TECHNICIAN = "technician"


STAFF_ROLES = (Role.CENTRE_MANAGER, Role.TECHNICIAN)
EMPLOYEE_ROLES = (Role.ADMIN, *STAFF_ROLES)
