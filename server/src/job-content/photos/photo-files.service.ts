import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { MediaSigner, type SignedResource } from '../../common/media/media-signer.service.js';
import type { SignedRequest } from '../../common/media/media.schemas.js';
import { MediaService } from '../../common/media/media.service.js';
import { listEstimates } from '../../jobs/estimates/estimates.repository.js';
import { createInspectionReport } from '../inspections/inspection-rules.js';
import { getInspection } from '../inspections/inspections.repository.js';
import {
  findPhotoInStaffScope,
  findTrackedPhoto,
  type JobPhotoRow,
} from './job-photos.repository.js';
import type { JobPhoto } from './job-photos.schemas.js';

function getStaffResource(staffId: string, photoId: string): SignedResource {
  return { path: `/media/staff/${staffId}/job-photos/${photoId}` };
}

function getCustomerResource(trackingToken: string, photoId: string): SignedResource {
  return { path: `/media/job-photos/${photoId}`, revocationKey: trackingToken };
}

/** Signs the URLs of job photos. Each download checks again that its viewer may see the photo. */
@Injectable()
export class PhotoFilesService {
  constructor(
    private readonly database: Database,
    private readonly mediaService: MediaService,
    private readonly mediaSigner: MediaSigner,
  ) {}

  signStaffPhoto(staffId: string, photo: JobPhotoRow): JobPhoto {
    const resource = getStaffResource(staffId, photo.id);
    return { ...photo, media: this.mediaSigner.signMedia(photo.mediaId, resource) };
  }

  signCustomerPhoto(trackingToken: string, photo: JobPhotoRow): JobPhoto {
    const resource = getCustomerResource(trackingToken, photo.id);
    return { ...photo, media: this.mediaSigner.signMedia(photo.mediaId, resource) };
  }

  async readStaffFile(staffId: string, photoId: string, request: SignedRequest): Promise<Buffer> {
    this.mediaSigner.verifySignature(getStaffResource(staffId, photoId), request);
    const photo = await findPhotoInStaffScope(this.database, staffId, photoId);
    return this.mediaService.getFile(requireFound(photo, 'Photo').mediaId, request.variant);
  }

  async readCustomerFile(photoId: string, request: SignedRequest): Promise<Buffer> {
    const photo = requireFound(await findTrackedPhoto(this.database, photoId), 'Photo');
    this.mediaSigner.verifySignature(getCustomerResource(photo.trackingToken, photoId), request);
    if (!(await this.isVisibleToCustomer(photo))) {
      throw new ApiError('NOT_FOUND', 'Photo not found');
    }
    return this.mediaService.getFile(photo.mediaId, request.variant);
  }

  private async isVisibleToCustomer(photo: JobPhotoRow): Promise<boolean> {
    if (photo.inspectionItemName === null) {
      return photo.isShared;
    }
    const inspection = await getInspection(this.database, photo.jobId);
    const estimates = await listEstimates(this.database, photo.jobId);
    const { findings } = createInspectionReport(inspection, [], estimates);
    return findings.some(({ name }) => name === photo.inspectionItemName);
  }
}
