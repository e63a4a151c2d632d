import { GST_STATES } from '@sootline/api-client';

/** State names by GST state code. */
export const states = Object.fromEntries(GST_STATES.map(({ code, name }) => [code, name]));
