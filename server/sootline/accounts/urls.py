from django.urls import path

from sootline.accounts.views.auth import AuthViewSet
from sootline.accounts.views.employees import EmployeeViewSet
from sootline.accounts.views.me import MeView
from sootline.accounts.views.organisations import OrganisationViewSet
from sootline.core.viewsets import create_router

router = create_router()
router.register("auth", AuthViewSet, basename="auth")
router.register("organisations", OrganisationViewSet, basename="organisation")
router.register("employees", EmployeeViewSet, basename="employee")

urlpatterns = [path("me", MeView.as_view()), *router.urls]
