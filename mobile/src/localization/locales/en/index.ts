import { auth } from './auth';
import { chooseCentre } from './choose-centre';
import { common } from './common';
import { errors } from './errors';
import { job } from './job';
import { jobDetail } from './job-detail';
import { jobList } from './job-list';
import { newJob } from './new-job';
import { photoViewer } from './photo-viewer';
import { profile } from './profile';
import { qcEntry } from './qc-entry';
import { reportViewer } from './report-viewer';

/** English text by namespace. Each feature has the namespace of its directory's name. */
export const en = {
  common,
  errors,
  auth,
  'choose-centre': chooseCentre,
  job,
  'job-detail': jobDetail,
  'job-list': jobList,
  'new-job': newJob,
  'photo-viewer': photoViewer,
  profile,
  'qc-entry': qcEntry,
  'report-viewer': reportViewer,
} as const;
