import { BODY_TYPE_OPTIONS, getOptionLabel } from './appearance-options';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'GB' }] }));

it('labels a sedan as a saloon in the UK', () => {
  expect(getOptionLabel(BODY_TYPE_OPTIONS, 'sedan')).toBe('Saloon');
});
