import { type DynamicModule, Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module.js';
import { BillingModule } from './billing/billing.module.js';
import { BookingsModule } from './bookings/bookings.module.js';
import { CatalogModule } from './catalog/catalog.module.js';
import { type AppDependencies, CommonModule } from './common/common.module.js';
import { CustomerPortalModule } from './customer-portal/customer-portal.module.js';
import { CustomersModule } from './customers/customers.module.js';
import { DocumentsModule } from './documents/documents.module.js';
import { GaragesModule } from './garages/garages.module.js';
import { ImportsModule } from './imports/imports.module.js';
import { JobContentModule } from './job-content/job-content.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { LiveModule } from './live/live.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { ServiceHistoryModule } from './service-history/service-history.module.js';
import { WorkflowsModule } from './workflows/workflows.module.js';

@Module({
  imports: [
    AccountsModule,
    GaragesModule,
    NotificationsModule,
    CatalogModule,
    CustomersModule,
    BookingsModule,
    JobsModule,
    BillingModule,
    DocumentsModule,
    ServiceHistoryModule,
    JobContentModule,
    CustomerPortalModule,
    WorkflowsModule,
    ReportsModule,
    ImportsModule,
    LiveModule,
  ],
})
export class AppModule {
  static forRoot(dependencies?: AppDependencies): DynamicModule {
    return { module: AppModule, imports: [CommonModule.forRoot(dependencies)] };
  }
}
