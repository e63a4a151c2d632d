import pytest
from django.db import transaction

from sootline.accounts.tests.factories import OemUserFactory
from sootline.accounts.throttles import AddressThrottle


@pytest.fixture
def outbox(db, mailoutbox, monkeypatch):
    """The sent messages. A test's transaction never commits, so commit callbacks run at once."""
    monkeypatch.setattr(transaction, "on_commit", lambda callback, robust=False: callback())
    return mailoutbox


@pytest.fixture
def colleague(oem_user):
    return OemUserFactory(organisation=oem_user.organisation)


@pytest.fixture
def set_throttle_rate(monkeypatch):
    return lambda scope, rate: monkeypatch.setitem(AddressThrottle.THROTTLE_RATES, scope, rate)
