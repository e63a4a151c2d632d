import { auth } from './auth';
import { centre } from './centre';
import { chooseCentre } from './choose-centre';
import { colleagues } from './colleagues';
import { comments } from './comments';
import { common } from './common';
import { errors } from './errors';
import { filters } from './filters';
import { job } from './job';
import { jobDetail } from './job-detail';
import { jobList } from './job-list';
import { language } from './language';
import { newJob } from './new-job';
import { photoViewer } from './photo-viewer';
import { profile } from './profile';
import { qcEntry } from './qc-entry';
import { reportViewer } from './report-viewer';
import { scan } from './scan';
import { states } from './states';
import { updates } from './updates';

/** English text by namespace. Each feature has the namespace of its directory's name. */
export const en = {
  common,
  errors,
  auth,
  centre,
  'choose-centre': chooseCentre,
  colleagues,
  comments,
  filters,
  job,
  'job-detail': jobDetail,
  'job-list': jobList,
  language,
  'new-job': newJob,
  'photo-viewer': photoViewer,
  profile,
  'qc-entry': qcEntry,
  'report-viewer': reportViewer,
  scan,
  states,
  updates,
} as const;
