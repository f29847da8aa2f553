import { shareLink } from './link-sharing.web';

const LINK_URL = 'https://baylight.test/s/token';

beforeEach(() => {
  globalThis.navigator = {
    share: jest.fn().mockRejectedValue({ name: 'NotAllowedError' }),
    clipboard: { writeText: jest.fn() },
  };
  globalThis.prompt = jest.fn();
});

afterEach(() => {
  delete globalThis.navigator;
  delete globalThis.prompt;
});

it('copies the link when the share sheet is refused', async () => {
  await shareLink('Follow my car:', LINK_URL);

  expect(navigator.clipboard.writeText).toHaveBeenCalledWith(LINK_URL);
});

it('displays the link when the clipboard is refused too', async () => {
  navigator.clipboard.writeText.mockRejectedValue({ name: 'NotAllowedError' });

  await shareLink('Follow my car:', LINK_URL);

  expect(globalThis.prompt).toHaveBeenCalledWith('Copy this link', LINK_URL);
});

it('copies nothing when the user closes the share sheet', async () => {
  navigator.share.mockRejectedValue({ name: 'AbortError' });

  await shareLink('Follow my car:', LINK_URL);

  expect(navigator.clipboard.writeText).not.toHaveBeenCalled();
});
