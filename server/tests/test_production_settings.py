import re
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "test-value",
    "ALLOWED_HOSTS": "localhost",
    "DATABASE_URL": "postgres:///sootline",
    "MEDIA_ROOT": "media",
    "REDIS_URL": "redis://localhost",
    "EMAIL_URL": "smtp://localhost",
    "DEFAULT_FROM_EMAIL": "no-reply@example.com",
}

S3_VARIABLES = {
    "S3_BUCKET": "sootline",
    "S3_ENDPOINT_URL": "http://localhost",
    "S3_REGION": "ap-south-1",
    "S3_ACCESS_KEY_ID": "test-value",
    "S3_SECRET_ACCESS_KEY": "test-value",
}


def import_production_settings(environment):
    return subprocess.run(
        [sys.executable, "-c", "import config.settings"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_settings_load_with_every_required_variable():
    assert import_production_settings(REQUIRED_VARIABLES).returncode == 0


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_settings_name_the_missing_variable(name):
    environment = {key: value for key, value in REQUIRED_VARIABLES.items() if key != name}

    assert f"Set the {name} environment variable" in import_production_settings(environment).stderr


@pytest.mark.parametrize("name", sorted(S3_VARIABLES.keys() - {"S3_BUCKET"}))
def test_bucket_requires_each_s3_variable(name):
    environment = REQUIRED_VARIABLES | S3_VARIABLES
    del environment[name]

    assert f"Set the {name} environment variable" in import_production_settings(environment).stderr


def test_configuration_page_lists_every_variable():
    sources = "".join(path.read_text() for path in (settings.BASE_DIR / "config").glob("*.py"))
    page = (settings.BASE_DIR.parent / "docs" / "configuration.md").read_text()

    names = set(re.findall(r'env\.\w+\(\s*"(\w+)"', sources))

    assert {name for name in names if f"`{name}`" in page} == names >= REQUIRED_VARIABLES.keys()
