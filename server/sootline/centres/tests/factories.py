import factory

from sootline.centres.models import Centre


class CentreFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Centre

    name = factory.Sequence(lambda index: f"Centre {index}")
    city = "Pune"
    address = "Plot 12, MIDC Bhosari"
    phone = "+912026123456"
    latitude = 18.51957
    longitude = 73.85535
