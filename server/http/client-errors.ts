import { maxHeaderSize, STATUS_CODES, type ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Problem } from '@/domain/problem';
import { toApiError } from './errors';

const REFUSALS: Record<string, [number, Problem]> = {
  HPE_HEADER_OVERFLOW: [431, { code: 'headersTooLarge', params: { max: maxHeaderSize / 1024 } }],
  ERR_HTTP_REQUEST_TIMEOUT: [408, { code: 'timeout' }],
};

/** Answers, in our own error shape, a request that Node gives up on before Express sees it. */
export function answerClientError(
  error: NodeJS.ErrnoException,
  socket: Duplex & { _httpMessage?: ServerResponse | null },
): void {
  // As in Node's own handler: a reply that is under way must not be corrupted.
  if (socket.writable && !socket._httpMessage?.headersSent) {
    const [status, problem] = REFUSALS[error.code ?? ''] ?? [400, { code: 'malformedRequest' }];
    const body = JSON.stringify({ error: toApiError(problem) });
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'Connection: close',
      'Content-Type: application/json; charset=utf-8',
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
