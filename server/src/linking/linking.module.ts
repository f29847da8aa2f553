import { Module } from '@nestjs/common';
import { LinkingService } from './linking.service.js';

@Module({ providers: [LinkingService], exports: [LinkingService] })
export class LinkingModule {}
