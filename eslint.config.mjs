import reactNativeConfig from '@react-native/eslint-config/flat';
import globals from 'globals';

// A server feature may import only the features listed before it, so features form no cycle.
const SERVER_FEATURES = [
  'core',
  'users',
  'access',
  'blocks',
  'realtime',
  'media',
  'pattern-files',
  'mail',
  'push',
  'auth',
  'platform-auth',
  'follows',
  'engagement',
  'stash',
  'stash-files',
  'projects',
  'recolor',
  'feed',
  'suggestions',
  'notebook',
  'readings',
  'chat',
  'conversations',
  'kals',
  'wallet',
  'billing',
  'ads',
  'videos',
  'gifts',
  'notifications',
  'moderation',
  'saved-patterns',
  'profiles',
  'account',
  'legal',
  'links',
];

// A layer of the app may import only the layers listed before it.
const APP_LAYERS = [
  'device',
  'services',
  'store',
  'contexts',
  'hooks',
  'components',
  'screens',
];

const NO_TOOLING = {
  regex: '^(\\.{1,2}/)+(dev|test|bench)/',
  message: 'Product code must not import dev/, test/ or bench/.',
};
const NO_SERVER = {
  regex: '^(\\.{1,2}/)+server/|^@woolgather/server',
  message: 'The app and the server share code through @woolgather/domain only.',
};
const NO_APP = { ...NO_SERVER, regex: '^(\\.\\./)+src/' };
const NO_NATIVE_ADAPTERS = {
  regex: '^\\..*/native(/|$)',
  message: 'Only a phone entry imports src/device/native/.',
};
const NO_ICON_BARREL = {
  regex: '^phosphor-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from its own file: the barrel adds 5.6 MB.',
};
const NO_DATE_BARREL = {
  regex: '^date-fns$',
  message:
    'Import each function from its own file: Metro bundles all of a barrel.',
};
const NO_RUNTIME = {
  regex: '^(node:|react)',
  message: 'domain must run unchanged on Hermes and on Node.',
};
const NO_NAVIGATORS = {
  regex: '^(\\.\\./)+navigation/(?!(links|navigationRef|routeOptions|types)$)',
  message: 'The navigators import the screens, never the reverse.',
};
const NO_NATIVE_RUNTIME = {
  regex: '^(@?react-native|@react-navigation)',
  message:
    'Services and the store also run under Node. Reach the phone through `device`.',
};
const APP_RESTRICTIONS = [
  NO_TOOLING,
  NO_SERVER,
  NO_ICON_BARREL,
  NO_DATE_BARREL,
];

const TEST_FILES = ['**/*.test.*'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictServerFeature(feature, index) {
  const allowedFeatures = SERVER_FEATURES.slice(0, index + 1).join('|');
  return restrictImports(
    [`server/src/${feature}/**`],
    [
      NO_TOOLING,
      NO_APP,
      {
        regex: `^(\\.\\./)+(?!(${allowedFeatures})/)(${SERVER_FEATURES.join('|')})/`,
        message: `${feature} may import only the features before it in SERVER_FEATURES. Emit an event or a job instead.`,
      },
    ],
  );
}

function restrictAppLayer(layer, index) {
  const laterLayers = APP_LAYERS.slice(index + 1);
  return restrictImports(
    [`src/${layer}/**`],
    [
      ...APP_RESTRICTIONS,
      NO_NATIVE_ADAPTERS,
      NO_NAVIGATORS,
      ...(['services', 'store'].includes(layer) ? [NO_NATIVE_RUNTIME] : []),
      ...laterLayers.map(laterLayer => ({
        regex: `^(\\.\\./)+${laterLayer}(/|$)`,
        message: `${layer} may import only the layers before it in APP_LAYERS.`,
      })),
    ],
  );
}

export default [
  {
    ignores: [
      '**/dist/',
      '.cache/',
      '.data/',
      'android/',
      'ios/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['*.config.*', '{server,dev,test,bench,.ci}/**/*.{js,mjs,ts}'],
    languageOptions: { globals: globals.node },
  },
  {
    // Chromium and Node have these, so no test would notice that they are missing or incomplete on a phone.
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'TextDecoder',
        'Buffer',
        'URL',
        'URLSearchParams',
        'crypto',
        'structuredClone',
        'window',
        'document',
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'AbortSignal' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
        },
      ],
    },
  },
  restrictImports(['index.js'], APP_RESTRICTIONS),
  restrictImports(
    ['App.tsx', 'src/**/*.{ts,tsx}'],
    [...APP_RESTRICTIONS, NO_NATIVE_ADAPTERS],
  ),
  ...APP_LAYERS.map(restrictAppLayer),
  restrictImports(
    ['domain/src/**'],
    [NO_TOOLING, NO_SERVER, NO_APP, NO_RUNTIME, NO_DATE_BARREL],
  ),
  restrictImports(['server/src/**'], [NO_TOOLING, NO_APP]),
  ...SERVER_FEATURES.map(restrictServerFeature),
];
