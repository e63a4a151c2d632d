import json
from functools import partial

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from sootline.jobs.tests import factories as job_factories
from sootline.notifications.push.registry import get_push_backend
from sootline.notifications.tests.fake_providers import (
    ApnsHandler,
    FcmHandler,
    encode_private_key,
    run_fake_provider,
)


@pytest.fixture
def create_job(oem_user, admin_user, technician):
    return partial(
        job_factories.create_job, oem_user=oem_user, admin_user=admin_user, staff_user=technician
    )


@pytest.fixture(autouse=True)
def disable_push_backends(settings):
    """No test reaches a real provider, whatever credentials the environment holds."""
    settings.PUSH_BACKENDS = {}
    get_push_backend.cache_clear()


@pytest.fixture(scope="session")
def fcm_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture(scope="session")
def apns_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def fcm(settings, tmp_path, fcm_key):
    """A fake FCM server, to which the real backend sends Android pushes."""
    with run_fake_provider(FcmHandler) as server:
        service_account = {
            "type": "service_account",
            "project_id": "sootline-test",
            "client_email": "push@sootline-test.example",
            "private_key": encode_private_key(fcm_key),
            "token_uri": f"{server.url}/token",
        }
        account_file = tmp_path / "service-account.json"
        account_file.write_text(json.dumps(service_account))
        settings.PUSH_BACKENDS["android"] = {
            "BACKEND": "sootline.notifications.push.fcm.FcmBackend",
            "OPTIONS": {"service_account_file": str(account_file), "base_url": server.url},
        }
        yield server


@pytest.fixture
def apns(settings, tmp_path, apns_key):
    """A fake APNs server, to which the real backend sends iOS pushes."""
    key_file = tmp_path / "apns.p8"
    key_file.write_text(encode_private_key(apns_key))
    with run_fake_provider(ApnsHandler) as server:
        settings.PUSH_BACKENDS["ios"] = {
            "BACKEND": "sootline.notifications.push.apns.ApnsBackend",
            "OPTIONS": {
                "key_file": str(key_file),
                "key_id": "KEY1234567",
                "team_id": "TEAM123456",
                "bundle_id": "example.sootline",
                "base_url": server.url,
            },
        }
        yield server
