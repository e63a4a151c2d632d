import pytest
from rest_framework.test import APIClient

from sootline.accounts.models import Organisation
from sootline.accounts.tests.clients import create_bearer_client
from sootline.accounts.tests.factories import OrganisationFactory, build_registration
from sootline.core.tests.assertions import assert_error
from sootline.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def post_registration(**overrides):
    return APIClient().post("/api/auth/register", build_registration(**overrides))


def test_registration_signs_in_the_owner_of_a_pending_organisation():
    tokens = post_registration().json()

    me = create_bearer_client(tokens["access"]).get("/api/me").json()

    assert (me["role"], me["is_owner"], me["organisation"]["status"]) == ("oem", True, "Pending")


@pytest.mark.parametrize(
    ("text", "state_code", "expected"),
    [
        ("27AAACZ9999Z1ZC", "27", "27AAACZ9999Z1ZC"),
        ("27aaacz9999z1zc", "27", "27AAACZ9999Z1ZC"),
        (" 27 AAACZ9999Z 1ZC ", "27", "27AAACZ9999Z1ZC"),
        ("27-AAACZ9999Z-1ZC", "27", "27AAACZ9999Z1ZC"),
        ("\u202a27\u2013AAACZ9999Z\u00a01ZC", "27", "27AAACZ9999Z1ZC"),
        ("08AAACZ9999Z1ZC", "08", "08AAACZ9999Z1ZC"),
        ("36AAACZ9999Z1ZD", "36", "36AAACZ9999Z1ZD"),
        ("38AAACZ9999Z1Z9", "38", "38AAACZ9999Z1Z9"),
        ("97AAACZ9999Z1Z5", "97", "97AAACZ9999Z1Z5"),
        ("32AAACZ9069Z1Z0", "32", "32AAACZ9069Z1Z0"),
    ],
)
def test_valid_gstin_is_stored_normalized(text, state_code, expected):
    post_registration(gstin=text, state_code=state_code)

    organisation = Organisation.objects.get()
    assert (organisation.gstin, organisation.has_valid_gstin_checksum) == (expected, True)


def test_gstin_with_wrong_check_character_is_accepted_and_flagged():
    post_registration(gstin="27AAACZ9999Z1ZA")

    assert not Organisation.objects.get().has_valid_gstin_checksum


@pytest.mark.parametrize(
    ("gstin", "state_code", "attr", "code"),
    [
        ("27AAACZ9999Z1ZC", "29", "gstin", "gstin_state_mismatch"),
        ("88AAACZ9999Z1Z4", "88", "state_code", "unknown_state"),
        ("25AAACZ9999Z1ZC", "25", "state_code", "unknown_state"),
        ("12ABC", "12", "gstin", "gstin_invalid_format"),
        ("27AAACZ9999Z1ZC1", "27", "gstin", "gstin_invalid_format"),
        ("27AAACZ9999Z1CC", "27", "gstin", "gstin_invalid_format"),
    ],
)
def test_invalid_gstin_is_refused_with_its_cause(gstin, state_code, attr, code):
    assert_error(post_registration(gstin=gstin, state_code=state_code), 400, code, attr)


def test_gstin_of_an_approved_organisation_is_refused():
    approved = OrganisationFactory()

    assert_error(post_registration(gstin=approved.gstin), 400, "gstin_taken", "gstin")


def test_gstin_of_a_pending_organisation_is_accepted():
    pending = OrganisationFactory(pending=True)

    assert post_registration(gstin=pending.gstin).status_code == 201


def test_email_in_another_case_is_taken(oem_user):
    assert_error(post_registration(email=oem_user.email.upper()), 400, "email_taken", "email")


@pytest.mark.parametrize(
    ("password", "code"),
    [
        ("k3#vq9!", "password_too_short"),
        ("password123", "password_too_common"),
        ("83920174650", "password_entirely_numeric"),
    ],
)
def test_weak_password_is_refused(password, code):
    assert_error(post_registration(password=password), 400, code, "password")


@pytest.mark.django_db(transaction=True)
def test_simultaneous_registrations_of_one_email_create_one_organisation():
    responses = run_concurrently([post_registration] * 2)

    assert sorted(response.status_code for response in responses) == [201, 400]
    assert Organisation.objects.count() == 1


def test_registration_is_throttled_by_address(set_throttle_rate):
    set_throttle_rate("registration", "1/hour")
    post_registration()

    assert_error(post_registration(email="second@example.com"), 429, "throttled")
