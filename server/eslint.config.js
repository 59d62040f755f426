import js from '@eslint/js';
import globals from 'globals';

const PURE_RULE_FILES = ['src/sync/rules/**'];

export default [
  js.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    ignores: PURE_RULE_FILES,
    languageOptions: { globals: globals.node },
  },
  {
    // The rules also run in Hermes and in browsers: no packages, no Node globals.
    files: PURE_RULE_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\./)',
              message: 'Sync rules may import only sibling modules.',
            },
          ],
        },
      ],
    },
  },
];
