import { postFile } from './post-file';

/** Picks a file that holds `fileText`. While that is null, the picker is cancelled. */
export function createDocumentGateway(sendRequest) {
  const gateway = {
    fileText: null,
    pickDocument: async () =>
      gateway.fileText && { name: 'list.csv', uri: 'file:///cache/list.csv' },
    uploadDocument: (_uri, request) =>
      postFile(sendRequest, Buffer.from(gateway.fileText), request),
  };
  return gateway;
}
