from sootline.centres.views import CentreViewSet, CityViewSet
from sootline.core.viewsets import create_router

router = create_router()
router.register("cities", CityViewSet, basename="city")
router.register("centres", CentreViewSet, basename="centre")

urlpatterns = router.urls
