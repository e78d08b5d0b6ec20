const DEV_IMPORTS = {
  group: ['**/dev', '**/dev/**', 'react-native-web', 'react-dom'],
  message: 'Release code must not import dev/ or web-only packages.',
};

const restrictImports = (files, ...patterns) => ({
  files,
  excludedFiles: ['*.test.js', 'src/testing/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [DEV_IMPORTS, ...patterns] },
    ],
    'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "Literal[value='web'][parent.type='BinaryExpression'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
        message: 'Release code must not check for the web platform.',
      },
    ],
    'no-console': 'error',
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: [
    '/android',
    '/build',
    '/ios',
    '/scratch',
    '/server',
    '/src/api/generated',
  ],
  overrides: [
    restrictImports(['./index.js', 'src/**']),
    restrictImports(
      [
        'src/screens/**',
        'src/components/**',
        'src/hooks/**',
        'src/exercises/**',
      ],
      {
        group: [
          'axios',
          '@react-native-async-storage/*',
          '**/api',
          '**/api/**',
          '**/storage',
          '**/storage/**',
        ],
        message: 'UI code reaches the API and storage through src/state.',
      },
    ),
    restrictImports(['src/state/**', 'src/api/**', 'src/storage/**'], {
      group: ['**/screens/**', '**/components', '**/components/**'],
      message: 'The data layer must not import UI code.',
    }),
    restrictImports(['src/domain/**'], {
      group: [
        'react',
        'react-*',
        '**/state/**',
        '**/storage/**',
        '**/services/**',
      ],
      message: 'src/domain holds pure functions.',
    }),
    {
      files: ['jest.setup.js', 'src/testing/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['*.test.js', 'scripts/**', 'benchmarks/**'],
      env: { node: true },
    },
    {
      files: ['dev/**', 'e2e/**', 'benchmarks/**'],
      env: { browser: true, node: true },
    },
  ],
};
