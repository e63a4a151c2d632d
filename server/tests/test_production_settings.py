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
