from django.urls import path

from sootline.accounts.views.auth import AuthViewSet
from sootline.accounts.views.colleagues import InvitationViewSet, OrganisationUserViewSet
from sootline.accounts.views.employees import EmployeeViewSet
from sootline.accounts.views.mailed_codes import MailedCodeViewSet
from sootline.accounts.views.me import AccountDeletionView, MeView, PasswordChangeView
from sootline.accounts.views.organisations import OrganisationViewSet
from sootline.accounts.views.roles import RoleViewSet
from sootline.core.viewsets import create_router

router = create_router()
router.register("auth", AuthViewSet, basename="auth")
router.register("auth", MailedCodeViewSet, basename="mailed-code")
router.register("organisations", OrganisationViewSet, basename="organisation")
router.register(
    "organisations/<uuid:organisation_id>/users",
    OrganisationUserViewSet,
    basename="organisation-user",
)
router.register(
    "organisations/<uuid:organisation_id>/invitations", InvitationViewSet, basename="invitation"
)
router.register("roles", RoleViewSet, basename="role")
router.register("employees", EmployeeViewSet, basename="employee")

urlpatterns = [
    path("me", MeView.as_view()),
    path("me/change-password", PasswordChangeView.as_view()),
    path("me/delete", AccountDeletionView.as_view()),
    *router.urls,
]
