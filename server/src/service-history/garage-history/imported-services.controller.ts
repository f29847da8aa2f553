import { Controller, Delete, Patch } from '@nestjs/common';
import { Audience, CurrentStaff } from '../../common/access/decorators.js';
import type { Staff } from '../../common/access/session.js';
import { IdParam, Returns, ReturnsNoContent } from '../../common/decorators.js';
import { JsonBody } from '../../common/request-body/json-body.decorator.js';
import {
  type ImportedService,
  importedServiceSchema,
  type ImportedServiceUpdate,
  importedServiceUpdateSchema,
} from './imported-services.schemas.js';
import { ImportedServicesService } from './imported-services.service.js';

@Controller('imported-services')
export class ImportedServicesController {
  constructor(private readonly importedServicesService: ImportedServicesService) {}

  @Patch(':id')
  @Audience('admin')
  @Returns(importedServiceSchema)
  updateImportedService(
    @CurrentStaff() staff: Staff,
    @IdParam() importedServiceId: string,
    @JsonBody(importedServiceUpdateSchema) update: ImportedServiceUpdate,
  ): Promise<ImportedService> {
    return this.importedServicesService.updateService(staff, importedServiceId, update);
  }

  @Delete(':id')
  @Audience('admin')
  @ReturnsNoContent()
  deleteImportedService(
    @CurrentStaff() staff: Staff,
    @IdParam() importedServiceId: string,
  ): Promise<void> {
    return this.importedServicesService.deleteService(staff, importedServiceId);
  }
}
