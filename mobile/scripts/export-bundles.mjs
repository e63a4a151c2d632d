// Writes the iOS and Android release bundles and their source maps to dist/.
import { execFileSync } from 'node:child_process';

const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
const options = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
if (!hasHermesCompiler) options.push('--no-bytecode');

execFileSync('expo', ['export', ...options], {
  stdio: 'inherit',
  // A release bundle requires an HTTPS address. These bundles are checked, never installed.
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://sootline.example.com' },
});
