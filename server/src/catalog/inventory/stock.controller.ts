import { Controller, Get, Post, Query } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../common/decorators.js';
import { Idempotent } from '../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../common/pagination.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import { type Part, partSchema } from './parts.schemas.js';
import { StockTransfersService } from './stock-transfers.service.js';
import {
  type StockCountInput,
  stockCountInputSchema,
  type StockMove,
  type StockMoveInput,
  stockMoveInputSchema,
  type StockMoveQuery,
  stockMoveQuerySchema,
  stockMoveSchema,
  type StockTransferInput,
  stockTransferInputSchema,
} from './stock.schemas.js';
import { StockService } from './stock.service.js';

@Controller('parts/:id')
export class StockController {
  constructor(
    private readonly stockService: StockService,
    private readonly stockTransfersService: StockTransfersService,
  ) {}

  @Get('stock-moves')
  @Audience('staff')
  @Returns(createPageSchema(stockMoveSchema))
  listStockMoves(
    @CurrentStaff() staff: Staff,
    @IdParam() partId: string,
    @Query({ schema: stockMoveQuerySchema }) query: StockMoveQuery,
  ): Promise<Page<StockMove>> {
    return this.stockService.listStockMoves(staff, partId, query);
  }

  @Post('stock-moves')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(partSchema)
  createStockMove(
    @CurrentStaff() staff: Staff,
    @IdParam() partId: string,
    @JsonBody(stockMoveInputSchema) input: StockMoveInput,
  ): Promise<Part> {
    return this.stockService.createStockMove(staff, partId, input);
  }

  @Post('stock-counts')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(partSchema)
  recordStockCount(
    @CurrentStaff() staff: Staff,
    @IdParam() partId: string,
    @JsonBody(stockCountInputSchema) input: StockCountInput,
  ): Promise<Part> {
    return this.stockService.recordStockCount(staff, partId, input);
  }

  @Post('transfers')
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(partSchema)
  transferStock(
    @CurrentStaff() staff: Staff,
    @IdParam() partId: string,
    @JsonBody(stockTransferInputSchema) input: StockTransferInput,
  ): Promise<Part> {
    return this.stockTransfersService.transferStock(staff, partId, input);
  }
}
