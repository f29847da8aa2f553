const { availableParallelism } = require('node:os');

// Neither the server's time zone nor a test location's, so that a dependency on it fails a test.
process.env.TZ = 'Pacific/Auckland';

// These packages publish JavaScript without Flow, which SWC compiles much faster than Babel.
const SWC_FILE_PATTERN =
  '/node_modules/(@react-navigation/[\\w-]+|' +
  'react-native-(chart-kit|gesture-handler|reanimated|screens|svg|worklets))/(lib|dist)/.+\\.js$';

const SWC_OPTIONS = {
  jsc: {
    parser: { syntax: 'ecmascript', jsx: true },
    target: 'es2022',
    transform: { react: { runtime: 'automatic' } },
  },
};

const BABEL_CALLER = {
  name: 'metro',
  bundler: 'jest',
  engine: 'hermes',
  supportsReactCompiler: true,
};

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: {
      [SWC_FILE_PATTERN]: ['@swc/jest', SWC_OPTIONS],
      '\\.[jt]sx?$': ['babel-jest', { caller: { ...BABEL_CALLER, platform } }],
    },
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    // `Symbol` cannot be injected, because react-native-svg declares a class of that name.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: '<rootDir>/test/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The server's test factories import TypeScript files by their .js name.
      '^(\\.\\./support/[\\w-]+|\\./[\\w-]+)\\.js$': ['$1.js', '$1.ts'],
    },
  };
}

module.exports = {
  globalSetup: './test/support/start-server.js',
  globalTeardown: './test/support/stop-server.js',
  testSequencer: './test/support/sequencer.js',
  // `npm test` runs the other suites concurrently, and they need about as much CPU time as these.
  maxWorkers: Math.min(4, Math.ceil(availableParallelism() * 0.75)),
  // Jest gives a worker 500 ms to exit, and releasing a heap above 1 GB takes longer.
  workerIdleMemoryLimit: '900MB',
  // With `--expose-gc`, this collects garbage after each file, so that only retained memory counts
  // toward the limit. A restarted worker resolves and compiles every module again.
  logHeapUsage: true,
  testTimeout: 300_000,
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['**/test/acceptance/*.test.tsx']),
  ],
};
