// A layer may import only the layers after it.
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['hooks'],
  ['services'],
  ['sync'],
  ['database', 'api', 'store'],
  ['domain'],
];

const getSourcePaths = directories =>
  directories.map(directory => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getSourcePaths(layer),
  from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['/server/', '/android/', '/ios/', '/vendor/', '!.*.js'],
  rules: {
    'no-console': 'error',
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['index.js', 'App.js', 'src/**'],
      excludedFiles: ['**/*.test.js', 'dev/**'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {
                target: getSourcePaths(['screens', 'navigation', 'components']),
                from: getSourcePaths(['services', 'sync', 'database', 'api']),
              },
              {
                target: ['./App.js', './src/!(native)/**'],
                from: './src/native',
              },
              { target: '.', from: ['./dev', './server', './test'] },
            ],
          },
        ],
      },
    },
    {
      files: ['App.js', 'src/**'],
      excludedFiles: ['src/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          '@op-engineering/op-sqlite',
          '@react-native-community/netinfo',
          '@sayem314/react-native-keep-awake',
          'react-native-keychain',
          'react-native-nfc-manager',
        ],
      },
    },
    {
      files: ['test/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['**/*.mjs', 'benchmarks/**', 'e2e/**'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      rules: { 'no-console': 'off' },
    },
    {
      files: ['dev/preview/**', 'e2e/**'],
      env: { browser: true },
    },
  ],
};
