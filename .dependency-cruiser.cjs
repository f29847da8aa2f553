/** The directories of server/src. Each imports only those before it. */
const SERVER_DIRECTORIES = [
  'common',
  'pricing',
  'accounts',
  'garages',
  'notifications',
  'catalog',
  'customers',
  'bookings',
  'jobs',
  'billing',
  'documents',
  'service-history',
  'job-content',
  'customer-portal',
  'workflows',
  'reports',
  'imports',
  'live',
];

function forbidImports(name, fromPath, toPath) {
  return {
    name,
    severity: 'error',
    from: { path: fromPath, pathNot: '\\.test\\.' },
    to: { path: toPath },
  };
}

const serverOrderRules = SERVER_DIRECTORIES.map((directory, index) =>
  forbidImports(
    `server-order-${directory}`,
    `^server/src/${directory}/`,
    `^server/src/(?!(${SERVER_DIRECTORIES.slice(0, index + 1).join('|')})/)[^/]+/`,
  ),
);

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    forbidImports(
      'source-is-self-contained',
      '^(mobile|server)/(src/|index)',
      '^(mobile|server)/(dev|test|integration|benchmarks)/',
    ),
    forbidImports('screens-below-navigation', '^mobile/src/screens/', '^mobile/src/navigation/'),
    forbidImports(
      'components-below-screens',
      '^mobile/src/components/',
      '^mobile/src/(navigation|screens)/',
    ),
    forbidImports(
      'state-below-components',
      '^mobile/src/(api|context|hooks|offline|platform|stores)/',
      '^mobile/src/(navigation|screens|components)/',
    ),
    forbidImports(
      'lib-below-state',
      '^mobile/src/(lib|constants)/',
      '^mobile/src/(?!lib/|constants/|api/schema\\.generated)',
    ),
    ...serverOrderRules,
    forbidImports(
      'server-directory-is-listed',
      `^server/src/(?!(${SERVER_DIRECTORIES.join('|')})/)[^/]+/`,
      '.',
    ),
    forbidImports('controllers-call-services', '\\.controller\\.ts$', '\\.repository\\.ts$'),
    forbidImports(
      'repositories-below-services',
      '\\.repository\\.ts$',
      '^server/src/.*\\.(service|controller)\\.ts$',
    ),
    forbidImports(
      'rules-are-pure',
      '^server/src/.*-rules\\.ts$',
      'node_modules/(@nestjs|pg)/|\\.(repository|service)\\.ts$',
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(mobile|server)/dist/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
