const REACT = [
  'react',
  'react-native',
  'react-native-*',
  '@react-navigation/*',
  '@tanstack/*',
];
const OUTSIDE_THE_APP = ['**/dev/**', '**/test/**', '**/platform/native/**'];
const USER_INTERFACE = [
  '**/components/**',
  '**/screens/**',
  '**/hooks/**',
  '**/context/**',
  '**/navigation/**',
];
const STORAGE = ['kysely', '**/database/**'];

// Metro does not tree-shake, so a root import bundles the whole package.
const ROOT_IMPORTS = ['date-fns', 'lucide-react-native', 'zod'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import a single module, such as date-fns/format or zod/v3.',
}));

function restrictImports(files, group) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ROOT_IMPORTS,
          patterns: [{ group: [...OUTSIDE_THE_APP, ...group] }],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  rules: { 'react/react-in-jsx-scope': 'off' },
  ignorePatterns: ['build/', 'server/', 'playwright-report/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    // `const Name = memo(function Name` keeps the component's name in React's tools.
    { files: ['*.tsx'], rules: { '@typescript-eslint/no-shadow': 'off' } },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-console': 'error',
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    // Data flows from screen to hook to service to database.
    restrictImports(['App.tsx', 'src/**'], []),
    restrictImports(
      ['src/screens/**', 'src/components/**', 'src/hooks/**'],
      STORAGE,
    ),
    restrictImports(
      ['src/services/**', 'src/database/**', 'src/api/**'],
      ['react', 'react-native', ...USER_INTERFACE],
    ),
    restrictImports(
      ['src/domain/**', 'src/guide/**'],
      [
        ...REACT,
        ...USER_INTERFACE,
        ...STORAGE,
        '**/services/**',
        '**/platform/**',
        '**/api/**',
      ],
    ),
  ],
};
