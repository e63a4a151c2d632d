import pytest
from django.db import IntegrityError

from sootline.accounts.tests.factories import (
    AdminFactory,
    OemUserFactory,
    OrganisationFactory,
    TechnicianFactory,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("factory", "fields", "constraint_name"),
    [
        (OrganisationFactory, {"gstin": "27ABC"}, "organisation_gstin_format"),
        (OrganisationFactory, {"state_code": "29"}, "organisation_state_matches_gstin"),
        (OrganisationFactory, {"status": "Rejected"}, "organisation_rejection_has_reason"),
        (OrganisationFactory, {"status": "Unknown"}, "organisation_status_valid"),
        (TechnicianFactory, {"centre": None}, "user_scope_matches_role"),
        (AdminFactory, {"role": "oem"}, "user_scope_matches_role"),
        (AdminFactory, {"is_owner": True}, "user_owner_is_oem"),
        (AdminFactory, {"email": "Admin@example.com"}, "user_email_lower_case"),
    ],
)
def test_database_refuses_an_inconsistent_row(factory, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        factory(**fields)


def test_database_refuses_a_second_owner(oem_user, organisation):
    with pytest.raises(IntegrityError, match="user_one_owner_per_organisation"):
        OemUserFactory(organisation=organisation, is_owner=True)
