import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';

export default defineConfig({
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // The server replaces this placeholder in each response.
  html: { cspNonce: '__CSP_NONCE__' },
  // `vite preview` inherits the host and the proxy.
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api': { target: apiUrl },
      '/ws': { target: apiUrl, ws: true },
    },
  },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'source',
          include: ['src/**/*.test.{ts,tsx}'],
          environment: 'jsdom',
          testTimeout: 30_000,
          setupFiles: 'src/testing/setup.ts',
        },
      },
      { test: { name: 'bundle', include: ['tests/*.test.ts'] } },
    ],
  },
});
