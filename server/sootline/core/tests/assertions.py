def get_errors(response):
    """Return the (attr, code) pair of each error in the response."""
    return [(error["attr"], error["code"]) for error in response.json()["errors"]]


def assert_error(response, status_code, code, attr=None):
    assert response.status_code == status_code, response.content
    assert get_errors(response) == [(attr, code)]
