import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../../server/openapi.yaml',
  output: 'src/generated',
  plugins: ['@hey-api/typescript'],
  logs: { level: 'warn', file: false },
});
