// The app's floors, from the top. Each may import only from those after it.
const FLOORS = [
  'boot',
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'api',
  'device',
  'theme|routes',
];
const floor = (names) => `^mobile/src/(${names.join('|')})[/.]`;
const TESTS = '\\.test\\.tsx?$';

export default {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    ...FLOORS.slice(1).map((name, index) => ({
      name: `${name}-imports-only-downwards`,
      from: { path: floor([name]), pathNot: TESTS },
      to: { path: floor(FLOORS.slice(0, index + 1)) },
    })),
    {
      name: 'kit-knows-no-area',
      from: { path: '^mobile/src/components/ui/', pathNot: TESTS },
      to: { path: '^mobile/src/components/(?!ui/)' },
    },
    { name: 'web-twins-live-in-device', from: { path: '^mobile/src/(?!device/).*\\.web\\.tsx?$' }, to: {} },
    {
      name: 'core-stands-alone',
      from: { path: '^core/src/', pathNot: TESTS },
      to: { path: '^(mobile|server)/' },
    },
    {
      name: 'core-does-no-io',
      from: { path: '^core/src/', pathNot: TESTS },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'app-never-imports-server',
      from: { path: '^mobile/src/', pathNot: TESTS },
      to: { path: '^server/' },
    },
    {
      name: 'server-never-imports-app',
      from: { path: '^server/src/', pathNot: TESTS },
      to: { path: '^mobile/' },
    },
    {
      name: 'only-db-knows-the-engine',
      from: { path: '^server/src/(?!db/)', pathNot: TESTS },
      to: { path: 'node_modules/(pg|better-sqlite3)/' },
    },
    {
      name: 'every-import-resolves',
      from: {},
      to: { couldNotResolve: true, path: '^[.@]/|^\\.\\./|^@athlete/' },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
