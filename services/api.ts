import { createHttp } from './http';
import { serverUrl } from './server-url';
import { tokenHeaders } from './tokens';

/** Calls the server without a sign-in. Signed-in code uses its account's own API. */
export const http = createHttp(serverUrl, tokenHeaders);
