import { type DynamicModule, Module } from '@nestjs/common';
import { AccountClosureModule } from './account-closure/account-closure.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { type AppDependencies, CommonModule } from './common/common.module.js';
import { CustomerJobsModule } from './customer-jobs/customer-jobs.module.js';
import { CustomersModule } from './customers/customers.module.js';
import { DirectoryModule } from './directory/directory.module.js';
import { EstimatesModule } from './estimates/estimates.module.js';
import { ExportsModule } from './exports/exports.module.js';
import { GaragesModule } from './garages/garages.module.js';
import { GeocodingModule } from './geocoding/geocoding.module.js';
import { HealthModule } from './health/health.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { InsightsModule } from './insights/insights.module.js';
import { InspectionsModule } from './inspections/inspections.module.js';
import { InventoryModule } from './inventory/inventory.module.js';
import { InvoicesModule } from './invoices/invoices.module.js';
import { JobActivityModule } from './job-activity/job-activity.module.js';
import { JobPhotosModule } from './job-photos/job-photos.module.js';
import { JobWorkflowModule } from './job-workflow/job-workflow.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { LiveModule } from './live/live.module.js';
import { MediaModule } from './media/media.module.js';
import { MessagesModule } from './messages/messages.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PasswordsModule } from './passwords/passwords.module.js';
import { PhoneConfirmationModule } from './phone-confirmation/phone-confirmation.module.js';
import { RemindersModule } from './reminders/reminders.module.js';
import { ReviewsModule } from './reviews/reviews.module.js';
import { ServiceRecordsModule } from './service-records/service-records.module.js';
import { ServicesModule } from './services/services.module.js';
import { ShareLinksModule } from './share-links/share-links.module.js';
import { StaffInvitesModule } from './staff-invites/staff-invites.module.js';
import { StaffModule } from './staff/staff.module.js';
import { UsersModule } from './users/users.module.js';
import { VehicleRemovalModule } from './vehicle-removal/vehicle-removal.module.js';
import { VehiclesModule } from './vehicles/vehicles.module.js';

@Module({
  imports: [
    AccountClosureModule,
    AuthModule,
    BookingsModule,
    CustomerJobsModule,
    CustomersModule,
    DirectoryModule,
    EstimatesModule,
    ExportsModule,
    GaragesModule,
    GeocodingModule,
    HealthModule,
    ImportsModule,
    InsightsModule,
    InspectionsModule,
    InventoryModule,
    InvoicesModule,
    JobActivityModule,
    JobPhotosModule,
    JobsModule,
    JobWorkflowModule,
    LiveModule,
    MediaModule,
    MessagesModule,
    NotificationsModule,
    PasswordsModule,
    PhoneConfirmationModule,
    RemindersModule,
    ReviewsModule,
    ServiceRecordsModule,
    ServicesModule,
    ShareLinksModule,
    StaffInvitesModule,
    StaffModule,
    UsersModule,
    VehicleRemovalModule,
    VehiclesModule,
  ],
})
export class AppModule {
  static forRoot(dependencies?: AppDependencies): DynamicModule {
    return { module: AppModule, imports: [CommonModule.forRoot(dependencies)] };
  }
}
