import { Controller, Get, Patch, Post } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../../common/access/decorators.js';
import type { Staff } from '../../../common/access/session.js';
import { IdParam, Returns, ReturnsCreated } from '../../../common/decorators.js';
import { Idempotent } from '../../../common/idempotency/idempotent.decorator.js';
import { createPageSchema, type Page } from '../../../common/pagination.js';
import { JsonBody } from '../../../common/request-body/json-body.decorator.js';
import {
  type Supplier,
  type SupplierInput,
  supplierInputSchema,
  supplierSchema,
  type SupplierUpdate,
  supplierUpdateSchema,
} from './suppliers.schemas.js';
import { SuppliersService } from './suppliers.service.js';

@Controller('suppliers')
export class SuppliersController {
  constructor(private readonly suppliersService: SuppliersService) {}

  @Get()
  @Audience('staff')
  @Returns(createPageSchema(supplierSchema))
  listSuppliers(@CurrentStaff() staff: Staff): Promise<Page<Supplier>> {
    return this.suppliersService.listSuppliers(staff);
  }

  @Post()
  @Audience('staff')
  @Idempotent()
  @ReturnsCreated(supplierSchema)
  createSupplier(
    @CurrentStaff() staff: Staff,
    @JsonBody(supplierInputSchema) input: SupplierInput,
  ): Promise<Supplier> {
    return this.suppliersService.createSupplier(staff, input);
  }

  @Patch(':id')
  @Audience('staff')
  @Returns(supplierSchema)
  updateSupplier(
    @CurrentStaff() staff: Staff,
    @IdParam() supplierId: string,
    @JsonBody(supplierUpdateSchema) update: SupplierUpdate,
  ): Promise<Supplier> {
    return this.suppliersService.updateSupplier(staff, supplierId, update);
  }
}
