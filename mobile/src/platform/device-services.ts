import Constants from 'expo-constants';
import type { AppServices } from './app-services';
import { documentGateway } from './document-gateway';
import { fileGateway } from './file-gateway';
import { locationGateway } from './location-gateway';
import { photoGateway } from './photo-gateway';
import { scannerGateway } from './scanner-gateway';
import { tokenStorage } from './token-storage';

/** The real services that the production and development entry points share. */
export const deviceServices: Omit<AppServices, 'apiUrl' | 'pushGateway'> = {
  appVersion: Constants.expoConfig?.version ?? '',
  cacheVersion: Constants.expoConfig?.extra?.cacheVersion ?? '',
  documentGateway,
  fetch: (request, options) => fetch(request, options),
  fileGateway,
  locationGateway,
  photoGateway,
  scannerGateway,
  tokenStorage,
};
