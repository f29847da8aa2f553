import { Controller, Get, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type PaymentCorrectionInput,
  paymentCorrectionInputSchema,
} from '../ledger/payments.schemas.js';
import {
  type AllocationInput,
  allocationInputSchema,
  type CustomerAccount,
  customerAccountSchema,
  type CustomerPayment,
  customerPaymentSchema,
  type CustomerPaymentInput,
  customerPaymentInputSchema,
  type CustomerPaymentQuery,
  customerPaymentQuerySchema,
  type CustomerRefundInput,
  customerRefundInputSchema,
  type PaymentPreview,
  paymentPreviewSchema,
} from './accounts.schemas.js';
import { CustomerAccountsService } from './customer-accounts.service.js';
import { PaymentCorrectionsService } from './payment-corrections.service.js';

@Controller()
export class CustomerAccountsController {
  constructor(
    private readonly customerAccountsService: CustomerAccountsService,
    private readonly paymentCorrectionsService: PaymentCorrectionsService,
  ) {}

  @Get('customers/:id/account')
  @Audience('staff')
  @Returns(customerAccountSchema)
  getCustomerAccount(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
  ): Promise<CustomerAccount> {
    return this.customerAccountsService.getAccount(staff, customerId);
  }

  @Get('customers/:id/payments')
  @Audience('staff')
  @Returns(createPageSchema(customerPaymentSchema))
  listCustomerPayments(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @Query({ schema: customerPaymentQuerySchema }) query: CustomerPaymentQuery,
  ): Promise<Page<CustomerPayment>> {
    return this.customerAccountsService.listPayments(staff, customerId, query);
  }

  @Post('customers/:id/payments/preview')
  @Audience('billing')
  @Returns(paymentPreviewSchema)
  previewPayment(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @JsonBody(allocationInputSchema) input: AllocationInput,
  ): Promise<PaymentPreview> {
    return this.customerAccountsService.previewPayment(staff, customerId, input);
  }

  @Post('customers/:id/payments')
  @Audience('billing')
  @Idempotent()
  @ReturnsCreated(customerPaymentSchema)
  receivePayment(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @JsonBody(customerPaymentInputSchema) input: CustomerPaymentInput,
  ): Promise<CustomerPayment> {
    return this.customerAccountsService.receivePayment(staff, customerId, input);
  }

  @Post('customers/:id/credit-allocations')
  @Audience('billing')
  @Idempotent()
  @ReturnsCreated(customerAccountSchema)
  applyCredit(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @JsonBody(allocationInputSchema) input: AllocationInput,
  ): Promise<CustomerAccount> {
    return this.customerAccountsService.applyCredit(staff, customerId, input);
  }

  @Post('customers/:id/refunds')
  @Audience('admin')
  @Idempotent()
  @ReturnsCreated(customerAccountSchema)
  refundCredit(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @JsonBody(customerRefundInputSchema) input: CustomerRefundInput,
  ): Promise<CustomerAccount> {
    return this.customerAccountsService.refundCredit(staff, customerId, input);
  }

  @Post('payments/:id/corrections')
  @Audience('admin')
  @Idempotent()
  @ReturnsCreated(customerPaymentSchema)
  correctPayment(
    @CurrentStaff() staff: Staff,
    @IdParam() paymentId: string,
    @JsonBody(paymentCorrectionInputSchema) input: PaymentCorrectionInput,
  ): Promise<CustomerPayment> {
    return this.paymentCorrectionsService.correctPayment(staff, paymentId, input);
  }
}
