import type { ApiClient } from '../../client';
import type {
  JobDetail,
  PatchedShipmentInputRequest,
  PickupDefaults,
  PromisedDateInputRequest,
  VehicleOffRoadRequest,
} from '../../generated';

export async function getPickupDefaults(client: ApiClient, jobId: string): Promise<PickupDefaults> {
  const { data } = await client.get<PickupDefaults>(`/jobs/${jobId}/pickup-defaults`);
  return data;
}

/** Add or correct shipment details. An omitted field keeps its value. */
export async function updateShipment(
  client: ApiClient,
  jobId: string,
  eventId: string,
  body: PatchedShipmentInputRequest,
): Promise<JobDetail> {
  const { data } = await client.patch<JobDetail>(`/jobs/${jobId}/events/${eventId}/shipment`, body);
  return data;
}

export async function changePromisedDate(
  client: ApiClient,
  jobId: string,
  body: PromisedDateInputRequest,
): Promise<JobDetail> {
  const { data } = await client.put<JobDetail>(`/jobs/${jobId}/promised-date`, body);
  return data;
}

export async function setVehicleOffRoad(
  client: ApiClient,
  jobId: string,
  body: VehicleOffRoadRequest,
): Promise<JobDetail> {
  const { data } = await client.put<JobDetail>(`/jobs/${jobId}/vehicle-off-road`, body);
  return data;
}
