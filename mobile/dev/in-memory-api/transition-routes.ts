import type {
  AdvanceRequest,
  CentreSelectionRequest,
  JobAction,
  JobDetail,
  JobStatus,
} from '@sootline/api-client';

import { getActor, getVisibleJob } from './database';
import type { Database } from './database';
import { HttpError } from './http';
import type { ApiRequest, RouteHandler, RouteTable } from './http';
import { buildStageEvent } from './samples';

// The main path only. A test that needs other actions sets `allowed_actions` on its sample job.
const MAIN_PATH: { status: JobStatus; action: JobAction | null }[] = [
  { status: 'Approved', action: 'select_centre' },
  { status: 'CentreSelected', action: 'accept' },
  { status: 'Accepted', action: 'advance' },
  { status: 'Logistics', action: 'advance' },
  { status: 'Processing', action: 'advance' },
  { status: 'QualityCheck', action: 'advance' },
  { status: 'Delivery', action: 'advance' },
  { status: 'Delivered', action: 'close' },
  { status: 'Closed', action: null },
];

const OEM_ACTIONS: JobAction[] = ['select_centre', 'close'];

type TransitionRequest = ApiRequest<Partial<AdvanceRequest & CentreSelectionRequest>>;

function assertRequirementsMet({ missing_requirements }: JobDetail): void {
  const [requirement] = missing_requirements;
  if (!requirement) return;
  const attr = requirement.serial ? `filters.${requirement.serial}` : 'report';
  throw new HttpError(422, requirement.code, [attr]);
}

export function createTransitionRoutes(database: Database): RouteTable {
  function createHandler(action: JobAction): RouteHandler {
    return (request: TransitionRequest, id) => {
      const actor = getActor(database, request);
      const canActorPerform = (candidate: JobAction): boolean =>
        OEM_ACTIONS.includes(candidate) === (actor.role === 'oem');
      if (!canActorPerform(action)) throw new HttpError(403, 'permission_denied');

      const job = getVisibleJob(database, request, id);
      const index = MAIN_PATH.findIndex((step) => step.status === job.status);
      const isTransfer = action === 'transfer';
      const targetIndex = isTransfer ? index : index + 1;
      const target = MAIN_PATH[targetIndex];
      const { from_status = job.status, to_status = target?.status, centre_id } = request.body;
      if (
        !target ||
        MAIN_PATH[index]?.action !== (isTransfer ? 'accept' : action) ||
        from_status !== job.status ||
        to_status !== target.status
      ) {
        throw new HttpError(409, 'invalid_transition');
      }
      if (to_status === 'Delivery') assertRequirementsMet(job);

      job.centre = database.centres.find((centre) => centre.id === centre_id) ?? job.centre;
      job.status = to_status;
      job.allowed_actions = target.action && canActorPerform(target.action) ? [target.action] : [];
      job.next_status = (target.action === 'advance' && MAIN_PATH[targetIndex + 1]?.status) || null;
      job.events.push(buildStageEvent({ action, from_status, to_status, actor_name: actor.name }));
      return { status: 200, body: job };
    };
  }

  return {
    'POST /jobs/:id/select-centre': createHandler('select_centre'),
    'POST /jobs/:id/accept': createHandler('accept'),
    'POST /jobs/:id/transfer': createHandler('transfer'),
    'POST /jobs/:id/advance': createHandler('advance'),
    'POST /jobs/:id/close': createHandler('close'),
  };
}
