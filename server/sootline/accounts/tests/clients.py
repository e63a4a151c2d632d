from rest_framework.test import APIClient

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
