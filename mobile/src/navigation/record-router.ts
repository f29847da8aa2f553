import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';

/** For each action that can reuse a mounted route, the equivalent that creates a new route. */
const NEW_ROUTE_ACTION_TYPES: Partial<Record<string, string>> = {
  NAVIGATE: 'PUSH',
  POP_TO: 'REPLACE',
};

/** Params with `screen` select a tab of a nested navigator. All others identify a record. */
function getRecordParams({ params = {} }: { params?: object }): object {
  return 'screen' in params ? {} : params;
}

/**
 * Overrides the stack router, so that a mounted route never receives another record's params: its
 * sheets, dialogs and forms would act on that record. `getId` is not used, because it reorders
 * routes, which freezes react-native-screens.
 */
export function createRecordRouter<State extends NavigationState, Action extends NavigationAction>(
  stackRouter: Router<State, Action>,
): Pick<Router<State, Action>, 'getStateForAction'> {
  return {
    getStateForAction(state, action, options) {
      const nextState = stackRouter.getStateForAction(state, action, options);
      const nextRoute = nextState?.routes.at(-1);
      const isRecordChanged = state.routes.some(
        (route) =>
          route.key === nextRoute?.key &&
          !shallow(getRecordParams(route), getRecordParams(nextRoute)),
      );
      const type = NEW_ROUTE_ACTION_TYPES[action.type];
      return isRecordChanged && type
        ? stackRouter.getStateForAction(state, { ...action, type }, options)
        : nextState;
    },
  };
}
