module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'src/api/generated/', 'build/', 'test-results/'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        name: 'date-fns',
        message: 'Import date-fns/<function>: Metro bundles the whole index.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            message:
              'Import lucide-react-native/icons/<name>: the index adds 1.5 MiB.',
            allowTypeImports: true,
          },
        ],
      },
    },
  ],
};
