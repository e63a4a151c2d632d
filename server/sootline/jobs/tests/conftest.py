from functools import partial

import pytest

from sootline.jobs.models import JobStatus
from sootline.jobs.tests import factories


@pytest.fixture
def create_job(oem_user, admin_user, technician):
    """Create a job that belongs to the `organisation` and `centre` fixtures."""
    return partial(
        factories.create_job, oem_user=oem_user, admin_user=admin_user, staff_user=technician
    )


@pytest.fixture
def submission(oem_user):
    return factories.build_submission(oem_user)


@pytest.fixture
def qc_job(create_job):
    """A job in QualityCheck with two filters and no QC data."""
    return create_job(JobStatus.QUALITY_CHECK)


@pytest.fixture
def job_filter(qc_job):
    return factories.list_filters(qc_job)[0]


@pytest.fixture
def ready_job(qc_job, technician):
    """`qc_job` with everything that Delivery needs."""
    factories.complete_qc(qc_job, technician)
    return qc_job
