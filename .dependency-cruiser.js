// Each folder's parts, from the top layer down. A part imports only those after it in its list, so
// there is no cycle between folders either. Type imports count; tests and their helpers don't.
const LAYERS = {
  server: [
    'cli',
    'server',
    'allFeatures',
    'features',
    'cluster',
    'http',
    'socket',
    'operations',
    'switchboard',
    'members',
    'baseContext',
    'relay',
    'filter',
    'db',
    'config',
    'utils',
  ],
  'server/features': [
    'accounts',
    'safety',
    'calls',
    'chat',
    'friends',
    'missedCalls',
    'posts',
    'billing',
    'quiz',
    'profiles',
    'registration',
    'legal',
    'registry',
    'changeMembers',
    'context',
  ],
  mobile: [
    'index',
    'App',
    'app',
    'components',
    'hooks',
    'stores',
    'api',
    'voice',
    'platform',
    'alerts',
    'billing',
    'utils',
    'constants',
    'plugins',
    'assets',
  ],
  'mobile/app': ['Gate', 'signedOut', 'registering', 'member', 'account'],
  'mobile/components': [
    'welcome',
    'match',
    'live',
    'chat',
    'board',
    'friends',
    'safety',
    'billing',
    'quiz',
    'profile',
    'account',
    'terms',
    // The parts that several areas share, each a file of its own.
    '[A-Z]\\w+',
    'ui',
  ],
};

const anyOf = (folder, parts) => `^${folder}/(${parts.join('|')})[/.]`;

const layerRules = Object.entries(LAYERS).flatMap(([folder, parts]) => [
  ...parts.slice(1).map((part, index) => ({
    name: 'no-upward-import',
    from: { path: anyOf(folder, [part]) },
    to: { path: anyOf(folder, parts.slice(0, index + 1)) },
  })),
  {
    name: 'give-it-a-layer',
    from: {},
    to: { path: `^${folder}/`, pathNot: anyOf(folder, parts) },
  },
]);

const rules = [
  ...layerRules,
  { name: 'no-cycle', from: {}, to: { circular: true } },
  {
    name: 'switchboard-steps-do-no-io',
    from: { path: '^server/switchboard/steps/' },
    to: {
      path: '^server/',
      pathNot: '^server/(switchboard/steps/|relay/(credentials|signalCheck)|utils/refusal)',
      dependencyTypesNot: ['type-only'],
    },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    includeOnly: '^(protocol|server|mobile)/',
    exclude: 'node_modules|package\\.json|\\.test\\.tsx?$|/(testing|simulation)/',
    tsPreCompilationDeps: true,
  },
};
