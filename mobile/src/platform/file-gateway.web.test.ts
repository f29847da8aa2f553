import { fileGateway } from './file-gateway.web';

const FILE = { name: 'INV-000001.pdf', mimeType: 'application/pdf', bytes: new Uint8Array() };

let link;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(URL, 'createObjectURL').mockReturnValue('blob:file');
  link = { click: jest.fn() };
  globalThis.document = { createElement: () => link };
});

afterEach(() => {
  delete globalThis.document;
  delete globalThis.open;
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it.each([
  ['saves the file when window.open is blocked', null, 1],
  ['does not save the file when its window opens', {}, 0],
])('printFile %s', async (_description, openedWindow, expectedClickCount) => {
  globalThis.open = () => openedWindow;

  await fileGateway.printFile(FILE);

  expect(link.click).toHaveBeenCalledTimes(expectedClickCount);
});
