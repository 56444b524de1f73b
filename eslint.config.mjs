import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const ban = (regex, message) => ({ regex, message });
const tooling = ban('^[./]+/(dev|test|bench)/', 'Product code never imports tooling.');
const app = ban('^[./]+/src/', 'Only the app imports the app.');
const server = ban('^[./]+/functions/|^firebase-', 'Only the server imports the server.');
const firebase = ban('^firebase', 'Firebase calls belong in src/services/api.');
const react = ban('^react', 'The domain is free of React.');
const screens = ban('/screens/', 'Imports run screens → hooks → services → domain.');
const hooks = ban('/(hooks|components)/', 'Imports run screens → hooks → services → domain.');
const wholeKit = ban('^@gluestack-ui/themed$', 'Metro keeps unused exports: import one component.');

const layer = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }] },
});

export default defineConfig(
  { ignores: ['.cache', '.dev', 'android', 'build', 'ios', 'functions/lib', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['*.js', 'test/phone/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  layer(['domain/**/*.ts'], app, server, firebase, react),
  layer(
    ['functions/src/**/*.ts'],
    ban('^(\\.\\./){2,}src/(?!i18n/locales/)', 'Of the app, the server shares only its words.'),
  ),
  layer(['functions/scripts/**/*.ts']),
  layer(['index.js', 'src/**/*.{ts,tsx}'], server, firebase, wholeKit),
  layer(['src/{components,hooks,store}/**/*.{ts,tsx}'], server, firebase, wholeKit, screens),
  layer(['src/services/api/**/*.ts'], server, screens, hooks),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', '**/*.test.*'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour token.',
        },
      ],
    },
  },
  {
    files: ['{src,domain}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      // What browsers and Node have and Hermes lacks.
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'crypto', 'structuredClone', 'Buffer'],
      ],
      'no-restricted-properties': [
        'error',
        ...['formatToParts', 'formatRange', 'toSorted'].map(property => ({ property })),
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
          property => ({ object: 'Intl', property }),
        ),
      ],
    },
  },
);
