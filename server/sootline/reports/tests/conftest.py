import pytest

from sootline.analytics.tests.scenarios import TimedJob, build_values


@pytest.fixture
def create_checked_job(oem_user, admin_user, technician):
    """Create a job in QualityCheck whose filters have the given values and an after image."""

    def create_job(values_by_serial=None, **fields):
        values_by_serial = values_by_serial or {"AB-1001": build_values()}
        actors = {"oem_user": oem_user, "admin_user": admin_user, "staff_user": technician}
        job = TimedJob("2026-06-01 10:00", serials=list(values_by_serial), **(actors | fields))
        job.start_quality_check()
        job.record_values(values_by_serial)
        return job

    return create_job
