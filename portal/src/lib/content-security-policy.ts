import { setNonce } from 'get-nonce';
import { config } from 'zod/v4/core';

/** The nonce that the server's policy requires on each <style> element. */
export const styleNonce =
  document.querySelector<HTMLMetaElement>('meta[property=csp-nonce]')?.nonce ?? '';

// Mantine's scroll lock injects its styles through get-nonce.
setNonce(styleNonce);
// Otherwise zod tries `new Function` when a schema is defined, which the policy reports.
config({ jitless: true });
