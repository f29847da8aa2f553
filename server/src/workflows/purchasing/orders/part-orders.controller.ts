import { Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../../common/access/decorators.js';
import type { Staff } from '../../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated, ReturnsNoContent } from '../../../common/decorators.js';
import { Idempotent } from '../../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../../common/pagination.js';
import { JsonBody } from '../../../common/request-body/json-body.decorator.js';
import { OrderChangesService } from './order-changes.service.js';
import { OrderCreationService } from './order-creation.service.js';
import { OrderReader } from './order-reader.service.js';
import {
  type OrderCounts,
  orderCountsSchema,
  type OrderScopeQuery,
  orderScopeQuerySchema,
  type OrderStatusInput,
  orderStatusInputSchema,
  type PartOrder,
  type PartOrderQuery,
  partOrderQuerySchema,
  partOrderSchema,
  type PartOrdersInput,
  partOrdersInputSchema,
  type PartOrderUpdate,
  partOrderUpdateSchema,
} from './part-orders.schemas.js';

const orderPageSchema = createPageSchema(partOrderSchema);

@Controller()
export class PartOrdersController {
  constructor(
    private readonly orderChangesService: OrderChangesService,
    private readonly orderCreationService: OrderCreationService,
    private readonly orderReader: OrderReader,
  ) {}

  @Get('part-orders')
  @Audience('staff')
  @Returns(orderPageSchema)
  listPartOrders(
    @CurrentStaff() staff: Staff,
    @Query({ schema: partOrderQuerySchema }) query: PartOrderQuery,
  ): Promise<Page<PartOrder>> {
    return this.orderReader.listPartOrders(staff, query);
  }

  @Get('part-orders/counts')
  @Audience('staff')
  @Returns(orderCountsSchema)
  countPartOrders(
    @CurrentStaff() staff: Staff,
    @Query({ schema: orderScopeQuerySchema }) query: OrderScopeQuery,
  ): Promise<OrderCounts> {
    return this.orderReader.countPartOrders(staff, query);
  }

  @Get('jobs/:id/part-orders')
  @Audience('staff')
  @Returns(orderPageSchema)
  listJobPartOrders(
    @CurrentStaff() staff: Staff,
    @IdParam() jobId: string,
  ): Promise<Page<PartOrder>> {
    return this.orderReader.listJobPartOrders(staff, jobId);
  }

  @Post('part-orders')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(orderPageSchema)
  createPartOrders(
    @CurrentStaff() staff: Staff,
    @JsonBody(partOrdersInputSchema) input: PartOrdersInput,
  ): Promise<Page<PartOrder>> {
    return this.orderCreationService.createPartOrders(staff, input);
  }

  @Patch('part-orders/:id')
  @Audience('staff')
  @Returns(partOrderSchema)
  updatePartOrder(
    @CurrentStaff() staff: Staff,
    @IdParam() partOrderId: string,
    @JsonBody(partOrderUpdateSchema) update: PartOrderUpdate,
  ): Promise<PartOrder> {
    return this.orderChangesService.updatePartOrder(staff, partOrderId, update);
  }

  @Post('part-orders/:id/status')
  @Audience('staff')
  @Idempotent()
  @Returns(partOrderSchema)
  changeOrderStatus(
    @CurrentStaff() staff: Staff,
    @IdParam() partOrderId: string,
    @JsonBody(orderStatusInputSchema) input: OrderStatusInput,
  ): Promise<PartOrder> {
    return this.orderChangesService.changeOrderStatus(staff, partOrderId, input);
  }

  @Post('part-orders/:id/email')
  @Audience('staff')
  @ReturnsNoContent()
  emailPartOrder(@CurrentStaff() staff: Staff, @IdParam() partOrderId: string): Promise<void> {
    return this.orderCreationService.emailPartOrder(staff, partOrderId);
  }
}
