import pytest

from sootline.core.tests.assertions import assert_error
from sootline.jobs.models import JobStatus
from sootline.jobs.tests.factories import create_job

HOSUR_COORDINATES = pytest.approx((12.74, 77.83), abs=0.01)


@pytest.fixture
def post_centre(admin_client):
    body = {"name": "South Works", "city": "Hosur"}
    return lambda **overrides: admin_client.post("/api/centres", body | overrides)


@pytest.fixture
def patch_centre(admin_client, centre):
    return lambda **changes: admin_client.patch(f"/api/centres/{centre.id}", changes)


def get_coordinates(response):
    return response.json()["latitude"], response.json()["longitude"]


def test_omitted_coordinates_come_from_the_gazetteer(post_centre):
    assert get_coordinates(post_centre()) == HOSUR_COORDINATES


def test_given_coordinates_are_stored(post_centre):
    assert get_coordinates(post_centre(latitude=12.5, longitude=77.5)) == (12.5, 77.5)


def test_unknown_city_has_no_coordinates(post_centre):
    assert get_coordinates(post_centre(city="Xyzzy")) == (None, None)


@pytest.mark.parametrize(
    ("gstin", "expected"), [(" 27 aaacz-9999z1zc", "27AAACZ9999Z1ZC"), (" ", "")]
)
def test_gstin_is_normalized(post_centre, gstin, expected):
    assert post_centre(gstin=gstin).json()["gstin"] == expected


def test_city_change_moves_the_coordinates(patch_centre):
    assert get_coordinates(patch_centre(city="Hosur")) == HOSUR_COORDINATES


def test_unchanged_city_keeps_given_coordinates(patch_centre, centre):
    patch_centre(latitude=18.7, longitude=73.8)

    assert get_coordinates(patch_centre(city=centre.city)) == (18.7, 73.8)


@pytest.mark.parametrize(
    ("overrides", "attr", "code"),
    [
        ({"name": " "}, "name", "blank"),
        ({"capacity": 0}, "capacity", "min_value"),
        ({"capacity": 100_000}, "capacity", "max_value"),
        ({"phone": "12345"}, "phone", "invalid_phone"),
        ({"gstin": "12ABC"}, "gstin", "gstin_invalid_format"),
        ({"gstin": "99AAACZ9999Z1ZC"}, "gstin", "unknown_state"),
        ({"latitude": 91, "longitude": 77}, "latitude", "max_value"),
        ({"latitude": 12}, "latitude", "incomplete_coordinates"),
        ({"latitude": 12, "longitude": None}, "latitude", "incomplete_coordinates"),
        ({"latitude": "NaN", "longitude": 77}, "latitude", "invalid"),
    ],
)
def test_invalid_centre_is_refused(post_centre, overrides, attr, code):
    assert_error(post_centre(**overrides), 400, code, attr)


@pytest.mark.parametrize(
    ("field", "expected_status"),
    [("is_active", JobStatus.APPROVED), ("is_accepting_jobs", JobStatus.CENTRE_SELECTED)],
)
def test_only_deactivation_returns_an_unaccepted_job(
    patch_centre, technician, field, expected_status
):
    job = create_job(JobStatus.CENTRE_SELECTED, staff_user=technician)

    patch_centre(**{field: False})

    job.refresh_from_db()
    assert job.status == expected_status
