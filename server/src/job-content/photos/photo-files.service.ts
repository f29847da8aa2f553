import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database.js';
import { ApiError, requireFound } from '../../common/errors/api-error.js';
import { MediaSigner, type SignedResource } from '../../common/media/media-signer.service.js';
import type { SignedRequest } from '../../common/media/media.schemas.js';
import { MediaService } from '../../common/media/media.service.js';
import { listSentLineIds } from '../../jobs/estimates/estimates.repository.js';
import { getInspection } from '../inspections/inspections.repository.js';
import {
  findPhotoInStaffScope,
  findTrackedPhoto,
  type JobPhotoRow,
} from './job-photos.repository.js';
import type { JobPhoto } from './job-photos.schemas.js';
import { isPhotoVisibleToCustomer } from './photo-visibility-rules.js';

function getStaffResource(staffId: string, photoId: string): SignedResource {
  return { path: `/media/staff/${staffId}/job-photos/${photoId}` };
}

function getCustomerResource(trackingToken: string, photoId: string): SignedResource {
  return { path: `/media/job-photos/${photoId}`, revocationKey: trackingToken };
}

/** Signs the URLs of job photos. Each download repeats the access check. */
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
    return this.mediaService.getFile(
      requireFound(photo, 'photo', { photoId }).mediaId,
      request.variant,
    );
  }

  async readCustomerFile(photoId: string, request: SignedRequest): Promise<Buffer> {
    const photo = requireFound(await findTrackedPhoto(this.database, photoId), 'photo', {
      photoId,
    });
    this.mediaSigner.verifySignature(getCustomerResource(photo.trackingToken, photoId), request);
    const signedPhoto = this.signCustomerPhoto(photo.trackingToken, photo);
    const inspection = await getInspection(this.database, photo.jobId);
    const sentLineIds = await listSentLineIds(this.database, photo.jobId);
    if (!isPhotoVisibleToCustomer(signedPhoto, inspection, sentLineIds)) {
      throw new ApiError('NOT_FOUND', `No photo with photoId ${photoId}`);
    }
    return this.mediaService.getFile(photo.mediaId, request.variant);
  }
}
