"""Creates the directory's centres, organisations and people."""

from datetime import datetime, timedelta

import time_machine
from auditlog.context import set_actor

from dev.demo.directory import CENTRES, ORGANISATIONS, DemoCentre, DemoOrganisation, Person
from dev.logins import create_demo_admin, load_logins
from sootline.accounts.models import OrganisationStatus, User
from sootline.accounts.services.employees import create_employee
from sootline.accounts.services.organisations import (
    approve_organisation,
    register_organisation,
    reject_organisation,
)
from sootline.accounts.services.passwords import change_password
from sootline.centres.models import Centre
from sootline.centres.services import create_centre, update_centre
from sootline.core.roles import Role

SETUP_AGE = timedelta(days=500)


class DemoAccounts:
    """The records that `create_records` has made, by their entry in the directory."""

    def __init__(self) -> None:
        self.centres: dict[DemoCentre, Centre] = {}
        self.users: dict[Person, User] = {}

    def create_records(self, now: datetime) -> None:
        with time_machine.travel(now - SETUP_AGE):
            self.admin = create_demo_admin()
            with set_actor(self.admin):
                for centre in CENTRES:
                    self._create_centre(centre)
            for person, employee in self.users.items():
                with set_actor(employee):
                    change_password(user=employee, new_password=get_password(person))
        for organisation in ORGANISATIONS:
            with time_machine.travel(now - timedelta(hours=organisation.hours_since_registration)):
                owner = self.users[organisation.owner] = register_owner(organisation)
                with set_actor(self.admin):
                    self._review_organisation(organisation, owner)

    def pause_centres(self) -> None:
        """Call it after the jobs exist, since a paused centre cannot be selected."""
        for demo_centre, centre in self.centres.items():
            if not demo_centre.is_accepting_jobs:
                changes = {"is_accepting_jobs": False}
                with set_actor(self.admin):
                    update_centre(centre_id=centre.id, actor=self.admin, changes=changes)

    def _create_centre(self, demo_centre: DemoCentre) -> None:
        centre = create_centre(
            fields={
                "name": demo_centre.name,
                "city": demo_centre.city,
                "address": demo_centre.address,
                "phone": demo_centre.manager.phone,
                "latitude": demo_centre.coordinates[0],
                "longitude": demo_centre.coordinates[1],
                "capacity": demo_centre.capacity,
            }
        )
        self.centres[demo_centre] = centre
        for person, role in (
            (demo_centre.manager, Role.CENTRE_MANAGER),
            (demo_centre.technician, Role.TECHNICIAN),
        ):
            employee, _ = create_employee(
                name=person.name, email=person.email, phone=person.phone, role=role, centre=centre
            )
            self.users[person] = employee

    def _review_organisation(self, organisation: DemoOrganisation, owner: User) -> None:
        assert owner.organisation_id is not None
        if organisation.status == OrganisationStatus.APPROVED:
            owner.organisation = approve_organisation(
                organisation_id=owner.organisation_id, actor=self.admin, gstin=organisation.gstin
            )
        elif organisation.status == OrganisationStatus.REJECTED:
            owner.organisation = reject_organisation(
                organisation_id=owner.organisation_id,
                actor=self.admin,
                reason=organisation.reject_reason,
            )


def register_owner(organisation: DemoOrganisation) -> User:
    return register_organisation(
        company_name=organisation.name,
        gstin=organisation.gstin,
        state_code=organisation.gstin[:2],
        address=organisation.address,
        name=organisation.owner.name,
        phone=organisation.owner.phone,
        email=organisation.owner.email,
        password=get_password(organisation.owner),
    )


def get_password(person: Person) -> str:
    """Return the person's password in logins.json, or the admin's if they have no entry."""
    logins = load_logins()
    return next((login for login in logins if login.email == person.email), logins[0]).password
