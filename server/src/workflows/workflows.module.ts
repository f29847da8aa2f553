import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { BookingsModule } from '../bookings/bookings.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { CustomersModule } from '../customers/customers.module.js';
import { GaragesModule } from '../garages/garages.module.js';
import { JobContentModule } from '../job-content/job-content.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { ServiceHistoryModule } from '../service-history/service-history.module.js';
import { AccountDeletionService } from './closures/account-deletion.service.js';
import { ClosuresController } from './closures/closures.controller.js';
import { GarageClosureService } from './closures/garage-closure.service.js';
import { LocationArchiveService } from './closures/location-archive.service.js';
import { FollowUpTextsService } from './follow-ups/follow-up-texts.service.js';
import { FollowUpsController } from './follow-ups/follow-ups.controller.js';
import { FollowUpsService } from './follow-ups/follow-ups.service.js';
import { GarageSetupController } from './garage-setup/garage-setup.controller.js';
import { GarageSetupService } from './garage-setup/garage-setup.service.js';
import { JobEditsController } from './job-edits/job-edits.controller.js';
import { JobEditsService } from './job-edits/job-edits.service.js';
import { JobReassignmentService } from './job-edits/job-reassignment.service.js';
import { VehicleReassignmentService } from './job-edits/vehicle-reassignment.service.js';
import { JobCancellationService } from './jobs/job-cancellation.service.js';
import { JobCreationService } from './jobs/job-creation.service.js';
import { JobStagesService } from './jobs/job-stages.service.js';
import { JobWorkflowController } from './jobs/job-workflow.controller.js';
import { MembershipService } from './memberships/membership.service.js';
import { StaffController } from './memberships/staff.controller.js';
import { StaffService } from './memberships/staff.service.js';
import { CustomerMergesService } from './merges/customer-merges.service.js';
import { MergesController } from './merges/merges.controller.js';
import { VehicleMergesService } from './merges/vehicle-merges.service.js';
import { CustomerUpdatesController } from './phone-changes/customer-updates.controller.js';
import { CustomerUpdatesService } from './phone-changes/customer-updates.service.js';
import { PhoneConfirmationController } from './phone-changes/phone-confirmation.controller.js';
import { PhoneConfirmationService } from './phone-changes/phone-confirmation.service.js';
import { PhoneConflictsController } from './phone-changes/phone-conflicts.controller.js';
import { PhoneCorrectionService } from './phone-changes/phone-correction.service.js';
import { PhonePropagationService } from './phone-changes/phone-propagation.service.js';
import { OrderChangesService } from './purchasing/orders/order-changes.service.js';
import { OrderCreationService } from './purchasing/orders/order-creation.service.js';
import { OrderNotifier } from './purchasing/orders/order-notifier.service.js';
import { OrderReader } from './purchasing/orders/order-reader.service.js';
import { PartOrdersController } from './purchasing/orders/part-orders.controller.js';
import { OrderSuggestionsController } from './purchasing/suggestions/order-suggestions.controller.js';
import { OrderSuggestionsService } from './purchasing/suggestions/order-suggestions.service.js';
import { SuppliersController } from './purchasing/suppliers/suppliers.controller.js';
import { SuppliersService } from './purchasing/suppliers/suppliers.service.js';
import { QuoteBookingsController } from './quotes/quote-bookings.controller.js';
import { QuoteBookingsService } from './quotes/quote-bookings.service.js';
import { QuoteCheckInService } from './quotes/quote-check-in.service.js';
import { QuoteReassignmentService } from './quotes/quote-reassignment.service.js';
import { QuotesController } from './quotes/quotes.controller.js';
import { QuotesService } from './quotes/quotes.service.js';
import { AutomaticAnswersService } from './sms-callbacks/automatic-answers.service.js';
import { SmsCallbacksController } from './sms-callbacks/sms-callbacks.controller.js';
import { SmsReceiptsService } from './sms-callbacks/sms-receipts.service.js';
import { SmsRepliesService } from './sms-callbacks/sms-replies.service.js';
import { VehicleRemovalController } from './vehicle-removal/vehicle-removal.controller.js';
import { VehicleRemovalService } from './vehicle-removal/vehicle-removal.service.js';
import { VehicleTransfersController } from './vehicle-transfers/vehicle-transfers.controller.js';
import { VehicleTransfersService } from './vehicle-transfers/vehicle-transfers.service.js';

@Module({
  imports: [
    AccountsModule,
    BookingsModule,
    CatalogModule,
    CustomersModule,
    GaragesModule,
    JobContentModule,
    JobsModule,
    NotificationsModule,
    ServiceHistoryModule,
  ],
  controllers: [
    ClosuresController,
    CustomerUpdatesController,
    FollowUpsController,
    GarageSetupController,
    JobEditsController,
    JobWorkflowController,
    MergesController,
    OrderSuggestionsController,
    PartOrdersController,
    PhoneConfirmationController,
    PhoneConflictsController,
    QuoteBookingsController,
    QuotesController,
    SmsCallbacksController,
    StaffController,
    SuppliersController,
    VehicleRemovalController,
    VehicleTransfersController,
  ],
  providers: [
    AccountDeletionService,
    AutomaticAnswersService,
    CustomerMergesService,
    CustomerUpdatesService,
    FollowUpsService,
    FollowUpTextsService,
    GarageClosureService,
    GarageSetupService,
    JobCancellationService,
    JobCreationService,
    JobEditsService,
    JobReassignmentService,
    JobStagesService,
    LocationArchiveService,
    MembershipService,
    OrderChangesService,
    OrderCreationService,
    OrderNotifier,
    OrderReader,
    OrderSuggestionsService,
    PhoneConfirmationService,
    PhoneCorrectionService,
    PhonePropagationService,
    QuoteBookingsService,
    QuoteCheckInService,
    QuoteReassignmentService,
    QuotesService,
    SmsReceiptsService,
    SmsRepliesService,
    StaffService,
    SuppliersService,
    VehicleMergesService,
    VehicleReassignmentService,
    VehicleRemovalService,
    VehicleTransfersService,
  ],
})
export class WorkflowsModule {}
