from typing import Any

from django.core.management import BaseCommand, call_command
from django.db import connection

from dev.databases import create_database_if_absent
from dev.logins import load_logins
from sootline.accounts.models import User


class Command(BaseCommand):
    help = (
        "Create and migrate the database at DATABASE_URL, seed it if empty, and print the logins."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        create_database_if_absent(connection.settings_dict["NAME"])
        call_command("migrate", verbosity=0)
        if not User.objects.exists():
            call_command("seed_demo", stdout=self.stdout)
        self._print_logins()

    def _print_logins(self) -> None:
        logins = [
            login for login in load_logins() if User.objects.filter(email=login.email).exists()
        ]
        if logins:
            self.stdout.write("Demo logins (admin in the portal, the others in the app):")
        for login in logins:
            self.stdout.write(f"  {login.role:<16}{login.email:<36}{login.password}")
