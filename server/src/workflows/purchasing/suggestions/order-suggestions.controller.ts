import { Controller, Get, Put, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../../common/access/decorators.js';
import type { Staff } from '../../../common/access/session.js';
import { Returns, ReturnsNoContent } from '../../../common/decorators.js';
import { JsonBody } from '../../../common/request-body/json-body.decorator.js';
import { type OrderScopeQuery, orderScopeQuerySchema } from '../orders/part-orders.schemas.js';
import {
  type OrderSuggestions,
  orderSuggestionsSchema,
  type SupplierAssignment,
  supplierAssignmentSchema,
} from './order-suggestions.schemas.js';
import { OrderSuggestionsService } from './order-suggestions.service.js';

@Controller('order-suggestions')
export class OrderSuggestionsController {
  constructor(private readonly orderSuggestionsService: OrderSuggestionsService) {}

  @Get()
  @Audience('staff')
  @Returns(orderSuggestionsSchema)
  listOrderSuggestions(
    @CurrentStaff() staff: Staff,
    @Query({ schema: orderScopeQuerySchema }) query: OrderScopeQuery,
  ): Promise<OrderSuggestions> {
    return this.orderSuggestionsService.listOrderSuggestions(staff, query);
  }

  @Put('supplier')
  @Audience('staff')
  @ReturnsNoContent()
  assignSupplier(
    @CurrentStaff() staff: Staff,
    @JsonBody(supplierAssignmentSchema) assignment: SupplierAssignment,
  ): Promise<void> {
    return this.orderSuggestionsService.assignSupplier(staff, assignment);
  }
}
