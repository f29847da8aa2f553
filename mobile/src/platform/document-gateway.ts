import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentGateway } from './app-services';
import { uploadFile } from './file-upload';

export const documentGateway: DocumentGateway = {
  // No type filter, because file providers report a CSV file under many MIME types.
  pickDocument: async () => (await getDocumentAsync({ base64: false })).assets?.[0] ?? null,
  uploadDocument: uploadFile,
};
