from sootline.audit.views import AuditEntryViewSet
from sootline.core.viewsets import create_router

router = create_router()
router.register("audit-entries", AuditEntryViewSet, basename="audit-entry")

urlpatterns = router.urls
