from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from sootline.accounts.authentication import get_actor
from sootline.centres.gazetteer import get_city
from sootline.core.permissions import IsOem
from sootline.core.serializers import validate_input
from sootline.jobs.selectors.parties import get_pickup_defaults
from sootline.jobs.selectors.scope import get_visible_job
from sootline.jobs.serializers.detail import JobDetailSerializer
from sootline.jobs.serializers.logistics import (
    PickupDefaultsSerializer,
    PromisedDateInputSerializer,
    ShipmentInputSerializer,
    VehicleOffRoadSerializer,
)
from sootline.jobs.services.editing import set_vehicle_off_road
from sootline.jobs.services.promised_dates import change_promised_date
from sootline.jobs.services.shipments import update_shipment
from sootline.jobs.views.responses import build_job_response


class PickupDefaultsView(APIView):
    permission_classes = [IsOem]

    @extend_schema(operation_id="getPickupDefaults", responses=PickupDefaultsSerializer)
    def get(self, request: Request, job_id: UUID) -> Response:
        """Return the pickup and the city with which the selection of a centre starts."""
        actor = get_actor(request)
        pickup = get_pickup_defaults(job=get_visible_job(job_id=job_id, actor=actor), actor=actor)
        city_id = pickup["city_id"]
        city = get_city(city_id) if city_id else None
        return Response(PickupDefaultsSerializer({**pickup, "city": city}).data)


class ShipmentView(APIView):
    @extend_schema(
        operation_id="updateShipment",
        request=ShipmentInputSerializer,
        responses=JobDetailSerializer,
    )
    def patch(self, request: Request, job_id: UUID, event_id: UUID) -> Response:
        """Add or correct the shipment details of a move to Logistics, Delivery or Delivered."""
        values = validate_input(ShipmentInputSerializer, request.data)
        job = update_shipment(
            job_id=job_id, event_id=event_id, values=values, actor=get_actor(request)
        )
        return build_job_response(request, job)


class PromisedDateView(APIView):
    @extend_schema(
        operation_id="changePromisedDate",
        request=PromisedDateInputSerializer,
        responses=JobDetailSerializer,
    )
    def put(self, request: Request, job_id: UUID) -> Response:
        data = validate_input(PromisedDateInputSerializer, request.data)
        job = change_promised_date(job_id=job_id, actor=get_actor(request), **data)
        return build_job_response(request, job)


class VehicleOffRoadView(APIView):
    @extend_schema(
        operation_id="setVehicleOffRoad",
        request=VehicleOffRoadSerializer,
        responses=JobDetailSerializer,
    )
    def put(self, request: Request, job_id: UUID) -> Response:
        data = validate_input(VehicleOffRoadSerializer, request.data)
        job = set_vehicle_off_road(job_id=job_id, actor=get_actor(request), **data)
        return build_job_response(request, job)
