import { Controller, Patch } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type Customer,
  customerSchema,
  type CustomerUpdate,
  customerUpdateSchema,
} from '../../customers/customers.schemas.js';
import { CustomerUpdatesService } from './customer-updates.service.js';

@Controller('customers')
export class CustomerUpdatesController {
  constructor(private readonly updatesService: CustomerUpdatesService) {}

  @Patch(':id')
  @Audience('staff')
  @Returns(customerSchema)
  updateCustomer(
    @CurrentStaff() staff: Staff,
    @IdParam() customerId: string,
    @JsonBody(customerUpdateSchema) update: CustomerUpdate,
  ): Promise<Customer> {
    return this.updatesService.updateCustomer(staff, customerId, update);
  }
}
