import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

/** A proxy that gives each request, and each socket, to the next of `targets`. */
export async function startProxy(targets) {
  // Sockets take turns apart, so that two people who connect one after the other are on different servers.
  const turns = { request: 0, socket: 0 };
  const next = (kind) => new URL(targets[turns[kind]++ % targets.length]);
  const ignore = () => undefined;

  const proxy = createServer((request, response) => {
    const { method, url: path, socket } = request;
    const headers = { ...request.headers, 'x-forwarded-for': socket.remoteAddress };
    const onward = forward(next('request'), { method, path, headers, agent: false }, (reply) =>
      pipeline(reply, response.writeHead(reply.statusCode, reply.headers), ignore),
    );
    request.pipe(onward.on('error', () => response.destroy()));
    response.on('close', () => onward.destroy());
  });
  proxy.on('upgrade', (request, socket, head) => {
    const { hostname, port } = next('socket');
    const onward = connect(Number(port), hostname);
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    onward.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    onward.write(head);
    pipeline(socket, onward, socket, ignore);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stop: () => proxy.close().closeAllConnections(),
  };
}
