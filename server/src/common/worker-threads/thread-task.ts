import { ApiError } from '../errors/api-error.js';

export type TaskResult<Output> =
  { output: Output } | { error: Pick<ApiError, 'code' | 'message' | 'fieldErrors'> };

/** An export of a `*.worker.ts` module. `Input` is the argument list of its handler. */
export type ThreadTask<Input, Output> = (input: Input) => Promise<TaskResult<Output>>;

/**
 * The arguments and the result of `handler` must support structured cloning. An `ApiError` is
 * returned as data, because a cloned error loses its class and properties.
 */
export function defineThreadTask<Input extends unknown[], Output>(
  handler: (...input: Input) => Promise<Output>,
): ThreadTask<Input, Output> {
  return async (input) => {
    try {
      return { output: await handler(...input) };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { code, message, fieldErrors } = error;
      return { error: { code, message, fieldErrors } };
    }
  };
}
