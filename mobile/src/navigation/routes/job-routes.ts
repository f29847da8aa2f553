import { EditJobScreen } from '@/screens/garage/edit-job/edit-job-screen';
import { AddWorkScreen } from '@/screens/garage/estimate/add-work-screen';
import { JobCardScreen } from '@/screens/garage/job-card/job-card-screen';
import { JobMessagesScreen } from '@/screens/garage/job-card/job-messages-screen';
import { NewJobScreen } from '@/screens/garage/new-job/new-job-screen';

export const jobRoutes = {
  NewJob: { screen: NewJobScreen, linking: 'jobs/new' },
  JobCard: { screen: JobCardScreen, linking: 'jobs/:jobId' },
  EditJob: { screen: EditJobScreen, linking: 'jobs/:jobId/edit' },
  JobMessages: { screen: JobMessagesScreen, linking: 'jobs/:jobId/messages' },
  AddWork: { screen: AddWorkScreen, linking: 'jobs/:jobId/add-work' },
};
