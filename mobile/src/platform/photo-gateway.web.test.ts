import { photoGateway } from './photo-gateway.web';

jest.mock('idb-keyval', () => ({ get: async () => ({}), del: async () => undefined }));

beforeEach(() => {
  let urlCount = 0;
  jest.spyOn(URL, 'createObjectURL').mockImplementation(() => `blob:${(urlCount += 1)}`);
  jest.spyOn(URL, 'revokeObjectURL').mockReturnValue();
});

afterEach(() => jest.restoreAllMocks());

it('creates one object URL for a photo', async () => {
  const url = await photoGateway.findPhotoUri('first.jpg');

  expect(await photoGateway.findPhotoUri('first.jpg')).toBe(url);
});

it('revokes the object URL of a deleted photo', async () => {
  const url = await photoGateway.findPhotoUri('second.jpg');

  await photoGateway.deletePhoto('second.jpg');

  expect(URL.revokeObjectURL).toHaveBeenCalledWith(url);
});
