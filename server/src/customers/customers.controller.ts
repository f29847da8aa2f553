import { Controller, Get, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../common/access/decorators.js';
import type { Staff } from '../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../common/decorators.js';
import { Idempotent } from '../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../common/pagination.js';
import { JsonBody } from '../common/request-body/json-body.decorator.js';
import {
  type Customer,
  type CustomerInput,
  customerInputSchema,
  type CustomerQuery,
  customerQuerySchema,
  customerSchema,
  type CustomerSummary,
  customerSummarySchema,
} from './customers.schemas.js';
import { CustomersService } from './customers.service.js';

@Controller('customers')
export class CustomersController {
  constructor(private readonly customersService: CustomersService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(customerSummarySchema))
  listCustomers(
    @CurrentStaff() staff: Staff,
    @Query({ schema: customerQuerySchema }) query: CustomerQuery,
  ): Promise<Page<CustomerSummary>> {
    return this.customersService.listCustomers(staff, query);
  }

  @Post()
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(customerSchema)
  createCustomer(
    @CurrentStaff() staff: Staff,
    @JsonBody(customerInputSchema) input: CustomerInput,
  ): Promise<Customer> {
    return this.customersService.createCustomer(staff, input);
  }

  @Get(':id')
  @Audience('staff')
  @Returns(customerSchema)
  getCustomer(@CurrentStaff() staff: Staff, @IdParam() customerId: string): Promise<Customer> {
    return this.customersService.getCustomer(staff, customerId);
  }
}
