import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as yup from 'yup';
import { useAppForm } from './use-app-form';

it('submits once when serverValues arrive during validation', async () => {
  const onSubmit = jest.fn(async () => null);
  const options = {
    schema: yup.object({ name: yup.string() }),
    defaultValues: { name: '' },
    onSubmit,
  };
  const { result, rerender } = renderHook((serverValues) =>
    useAppForm({ ...options, serverValues }),
  );

  act(() => result.current.submitForm());
  rerender({ name: 'Loaded' });

  await waitFor(() => expect(result.current.isSubmitting).toBe(false));
  expect(onSubmit.mock.calls).toEqual([[{ name: 'Loaded' }]]);
});

it('reports an invalid field that cannot take the focus in errorMessage', async () => {
  const { result } = renderHook(() =>
    useAppForm({
      schema: yup.object({ start: yup.string().required() }),
      defaultValues: { start: '' },
      onSubmit: jest.fn(),
    }),
  );

  act(() => result.current.submitForm());

  await waitFor(() => expect(result.current.errorMessage).toMatch(/needs your attention/));
});
