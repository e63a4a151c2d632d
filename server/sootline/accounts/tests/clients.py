import re

from rest_framework.test import APIClient

from sootline.accounts.tests.factories import NEW_PASSWORD, build_acceptance
from sootline.accounts.tokens import create_session


def create_bearer_client(access_token):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    return client


def create_api_client(user):
    """Return a client that sends a real access token of `user`."""
    return create_bearer_client(create_session(user)["access"])


def post_login(email, password, **request_options):
    return APIClient().post(
        "/api/auth/login", {"email": email, "password": password}, **request_options
    )


def post_refresh(refresh_token):
    return APIClient().post("/api/auth/refresh", {"refresh": refresh_token})


def get_mailed_code(message):
    return re.search(r"^Code: (\S+)$", message.body, re.MULTILINE)[1]


def post_reset_request(email, **request_options):
    return APIClient().post("/api/auth/request-password-reset", {"email": email}, **request_options)


def post_reset(email, code, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "new_password": new_password}
    return APIClient().post("/api/auth/reset-password", body)


def post_invitation(actor, email, organisation=None):
    organisation = organisation or actor.organisation
    path = f"/api/organisations/{organisation.id}/invitations"
    return create_api_client(actor).post(path, {"email": email})


def post_acceptance(email, code):
    body = build_acceptance(email, code)
    return APIClient().post("/api/auth/accept-invitation", body)
