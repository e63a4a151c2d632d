import { JobDetailScreen } from '@/features/job-detail/job-detail-screen';
import { StaffJobDetailScreen } from '@/features/job-detail/staff-job-detail-screen';
import { selectByRole } from '@/navigation/select-by-role';

export default selectByRole({ oem: JobDetailScreen, staff: StaffJobDetailScreen });
