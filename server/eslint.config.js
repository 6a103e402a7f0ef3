import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|scripts|benchmark)/',
  message: 'src/ must build without dev/, test/, scripts/ and benchmark/.',
};

function restrictLayerImports(files, forbiddenLayers) {
  const layerImports = {
    regex: `\\.(${forbiddenLayers.join('|')})\\.js$`,
    message: 'Imports run one way: routes, service, repository, schemas.',
  };
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, layerImports] }] },
  };
}

export default defineConfig(
  globalIgnores(['dist', 'src/db/tables.ts']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.ts'],
    ignores: ['**/*.test.ts'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  { files: ['test/**'], rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  { files: ['src/**'], rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] } },
  restrictLayerImports('src/**/*.service.ts', ['routes']),
  restrictLayerImports('src/**/*.repository.ts', ['routes', 'service']),
  restrictLayerImports('src/**/*.schemas.ts', ['routes', 'service', 'repository']),
);
