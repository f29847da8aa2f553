import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';
import { createRecordRouter } from './record-router';

const ROUTES = [
  { key: 'tabs', name: 'Tabs' },
  { key: 'job', name: 'JobCard', params: { jobId: '1' } },
  { key: 'invoice', name: 'Invoice', params: { invoiceId: '1' } },
];
const OPTIONS = {
  routeNames: ROUTES.map(({ name }) => name),
  routeParamList: {},
  routeGetIdList: {},
};
const NEW_KEY = expect.stringMatching(/^(JobCard|Invoice)-/);

it.each([
  [
    'reuses the top route for the same record',
    CommonActions.navigate('Invoice', { invoiceId: '1' }),
    ['tabs', 'job', 'invoice'],
  ],
  [
    'pushes a route for another record',
    CommonActions.navigate('Invoice', { invoiceId: '2' }),
    ['tabs', 'job', 'invoice', NEW_KEY],
  ],
  [
    'pushes a route for another record despite the pop option',
    CommonActions.navigate('JobCard', { jobId: '2' }, { pop: true }),
    ['tabs', 'job', 'invoice', NEW_KEY],
  ],
  ['pops to the same record', StackActions.popTo('JobCard', { jobId: '1' }), ['tabs', 'job']],
  [
    'replaces the top route when popTo names another record',
    StackActions.popTo('JobCard', { jobId: '2' }),
    ['tabs', 'job', NEW_KEY],
  ],
  [
    'reuses the tab navigator for another tab',
    CommonActions.navigate('Tabs', { screen: 'Jobs' }, { pop: true }),
    ['tabs'],
  ],
])('%s', (_description, action, expectedKeys) => {
  const stackRouter = StackRouter({});
  const state = stackRouter.getRehydratedState({ routes: ROUTES }, OPTIONS);

  const { routes } = createRecordRouter(stackRouter).getStateForAction(state, action, OPTIONS);

  expect(routes.map(({ key }) => key)).toEqual(expectedKeys);
});
