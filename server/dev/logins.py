import json
from dataclasses import dataclass
from pathlib import Path

from sootline.accounts.models import User


@dataclass(frozen=True)
class Login:
    role: str
    email: str
    password: str


def load_logins() -> list[Login]:
    """Return the entries of logins.json. The first is the admin."""
    entries = json.loads(Path(__file__).with_name("logins.json").read_text())
    return [Login(**entry) for entry in entries]


def create_demo_admin() -> User:
    login = load_logins()[0]
    return User.objects.create_superuser(
        email=login.email, password=login.password, name="Sootline admin"
    )
