import type { ApiClient } from '../../client';
import type {
  AcceptanceRequest,
  AdvanceRequest,
  ApprovalResult,
  BulkApprovalRequest,
  CentreSelectionRequest,
  DisputeRequest,
  FilterActionRequest,
  JobActionRequest,
  JobDetail,
  JobStatus,
  ReasonedActionRequest,
  TransferActionRequest,
} from '../../generated';

/** `from_status` is required of our clients, so that a stale screen gets 409. */
export type JobActionBody<Body = JobActionRequest> = Body & { from_status: JobStatus };

type JobActionFunction<Body> = (
  client: ApiClient,
  jobId: string,
  body: JobActionBody<Body>,
) => Promise<JobDetail>;

function createJobAction<Body = JobActionRequest>(path: string): JobActionFunction<Body> {
  return async (client, jobId, body) => {
    const { data } = await client.post<JobDetail>(`/jobs/${jobId}/${path}`, body);
    return data;
  };
}

export const approveJob = createJobAction('approve');
export const rejectJob = createJobAction<ReasonedActionRequest>('reject');
export const resubmitJob = createJobAction('resubmit');
export const selectJobCentre = createJobAction<CentreSelectionRequest>('select-centre');
export const acceptJob = createJobAction<AcceptanceRequest>('accept');
export const transferJob = createJobAction<TransferActionRequest>('transfer');
export const advanceJob = createJobAction<AdvanceRequest>('advance');
export const reworkJob = createJobAction<FilterActionRequest>('rework');
export const closeJob = createJobAction('close');
export const disputeJob = createJobAction<DisputeRequest>('dispute');
export const declineJobDispute = createJobAction<ReasonedActionRequest>('decline-dispute');
export const cancelJob = createJobAction<ReasonedActionRequest>('cancel');

/** Approve several jobs. A refusal of one is an `error_code` in its result, not a rejection. */
export async function approveJobs(
  client: ApiClient,
  body: BulkApprovalRequest,
): Promise<ApprovalResult[]> {
  const { data } = await client.post<ApprovalResult[]>('/jobs/approve', body);
  return data;
}
