import { screen, waitFor } from '@testing-library/react-native';
import { buildSignUpInput } from '../../../server/test/factories/users';
import { fillFields, pressButton, selectChip, waitUntilVisible } from '../support/interactions';
import { renderApp } from '../support/render-app';

beforeEach(() => renderApp());

it.each(['I own a vehicle', 'I run or work at a garage'])(
  'passes "%s" to Sign up',
  async (name) => {
    await pressButton(name);

    await waitFor(() => expect(screen.queryByRole('radio', { name })).toBeChecked());
  },
);

it('signs up with the role that was corrected on Sign up', async () => {
  const { name, phone, email, password } = buildSignUpInput();
  await pressButton('I own a vehicle');
  await fillFields({ 'Your name': name, 'Mobile phone': phone, Email: email, Password: password });

  await selectChip('I run or work at a garage');
  await pressButton('Sign up');

  await waitFor(() =>
    expect(screen.queryByRole('heading', { name: 'Set up your garage' })).toBeVisible(),
  );
});

it('requires a role when Sign up opens from Sign in', async () => {
  await pressButton('Sign in');
  await pressButton('Create an account');

  await pressButton('Sign up');

  await waitUntilVisible('Choose how you’ll use Baylight');
});
