import string
from datetime import timedelta

import factory
from django.utils import timezone
from stdnum import luhn

from sootline.accounts.models import Organisation, OrganisationStatus, User
from sootline.centres.tests.factories import CentreFactory
from sootline.core.roles import Role

PASSWORD = "factory-user-password"
NEW_PASSWORD = "a-new-password"


def build_gstin(index):
    prefix = f"27AAACT{index % 10000:04}Z1Z"
    return prefix + luhn.calc_check_digit(prefix, string.digits + string.ascii_uppercase)


class OrganisationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Organisation

    class Params:
        pending = factory.Trait(status=OrganisationStatus.PENDING)
        rejected = factory.Trait(status=OrganisationStatus.REJECTED, reject_reason="Wrong GSTIN")

    name = factory.Sequence(lambda index: f"Organisation {index}")
    gstin = factory.Sequence(build_gstin)
    state_code = factory.LazyAttribute(lambda organisation: organisation.gstin[:2])
    address = "Plot 7, MIDC Chakan, Pune 410501"
    status = OrganisationStatus.APPROVED
    first_approved_at = factory.LazyAttribute(
        lambda organisation: (
            timezone.now() if organisation.status == OrganisationStatus.APPROVED else None
        )
    )


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User
        abstract = True

    class Params:
        with_temporary_password = factory.Trait(
            temporary_password_expires_at=factory.LazyFunction(
                lambda: timezone.now() + timedelta(days=7)
            )
        )

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    name = factory.Sequence(lambda index: f"User {index}")
    phone = "+919876543210"
    password = factory.django.Password(PASSWORD)


class OemUserFactory(UserFactory):
    """The organisation's first user is its owner."""

    role = Role.OEM
    organisation = factory.SubFactory(OrganisationFactory)
    is_owner = factory.LazyAttribute(lambda user: not user.organisation.users.exists())


class AdminFactory(UserFactory):
    role = Role.ADMIN


class TechnicianFactory(UserFactory):
    role = Role.TECHNICIAN
    centre = factory.SubFactory(CentreFactory)


class CentreManagerFactory(TechnicianFactory):
    role = Role.CENTRE_MANAGER


def build_registration(**overrides):
    return {
        "company_name": "Deccan Earthmovers",
        "gstin": "27AAACZ9999Z1ZC",
        "state_code": "27",
        "address": "Plot 7, MIDC Chakan, Pune 410501",
        "name": "Asha Kulkarni",
        "phone": "98765 43210",
        "email": "asha@example.com",
        "password": PASSWORD,
        **overrides,
    }


def build_acceptance(email, code):
    return {
        "email": email,
        "code": code,
        "name": "Nisha Rao",
        "phone": "98765 01234",
        "password": NEW_PASSWORD,
    }
