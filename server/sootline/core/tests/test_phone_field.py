import pytest
from rest_framework.exceptions import ValidationError

from sootline.core.serializers import PhoneField


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9876543210", "+919876543210"),
        ("+91 98765 43210", "+919876543210"),
        ("098765-43210", "+919876543210"),
        ("\u202a+91\u00a098765\u00a043210\u202c", "+919876543210"),
        ("9198765432", "+919198765432"),
        ("020-26123456", "+912026123456"),
        ("९८७६५४३२१०", "+919876543210"),
    ],
)
def test_phone_is_converted_to_e164(text, expected):
    assert PhoneField().run_validation(text) == expected


@pytest.mark.parametrize(
    "text", ["987654321", "9876543210 / 9876543211", "9876543210, 9876543211", "call me"]
)
def test_text_that_is_not_one_valid_number_is_refused(text):
    with pytest.raises(ValidationError) as raised:
        PhoneField().run_validation(text)

    assert raised.value.get_codes() == ["invalid_phone"]
