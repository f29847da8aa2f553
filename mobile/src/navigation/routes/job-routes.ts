import { CheckInScreen } from '@/screens/garage/check-in/check-in-screen';
import { SignatureScreen } from '@/screens/garage/check-in/signature-screen';
import { EditJobScreen } from '@/screens/garage/edit-job/edit-job-screen';
import { AddWorkScreen } from '@/screens/garage/estimate/add-work-screen';
import { JobCardScreen } from '@/screens/garage/job-card/job-card-screen';
import { JobMessagesScreen } from '@/screens/garage/job-card/job-messages-screen';
import { NewJobScreen } from '@/screens/garage/new-job/new-job-screen';
import { BookQuoteScreen } from '@/screens/garage/quotes/book-quote-screen';
import { NewQuoteScreen } from '@/screens/garage/quotes/new-quote-screen';
import { JobTimeScreen } from '@/screens/garage/time/job-time-screen';

export const jobRoutes = {
  NewJob: { screen: NewJobScreen, linking: 'jobs/new' },
  NewQuote: { screen: NewQuoteScreen, linking: 'quotes/new' },
  BookQuote: { screen: BookQuoteScreen, linking: 'quotes/:jobId/book' },
  JobCard: { screen: JobCardScreen, linking: 'jobs/:jobId' },
  EditJob: { screen: EditJobScreen, linking: 'jobs/:jobId/edit' },
  CheckIn: { screen: CheckInScreen, linking: 'jobs/:jobId/check-in' },
  Signature: {
    screen: SignatureScreen,
    linking: 'jobs/:jobId/check-in/signature',
    // iOS would interpret a rightward stroke as the back gesture.
    options: { gestureEnabled: false },
  },
  JobTime: { screen: JobTimeScreen, linking: 'jobs/:jobId/time' },
  JobMessages: { screen: JobMessagesScreen, linking: 'jobs/:jobId/messages' },
  AddWork: { screen: AddWorkScreen, linking: 'jobs/:jobId/add-work' },
};
