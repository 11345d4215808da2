import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { exitWith, EXPO_CLI, EXPO_ENV, runNode } from './run';

/** Home networks first, since containers and VPNs tend to take the other private ranges. */
function lanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries = []) => entries)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
}

async function main(expoArgs: string[]): Promise<void> {
  const address = lanAddress();
  const url = process.env.PUBLIC_URL || (address && `http://${address}:${process.env.PORT || 3000}`);
  if (!url) throw new Error('This computer is on no network. Join the one that your phone is on.');
  console.log(`Your phone will use ${url}. If it cannot reach that address, set PUBLIC_URL.`);

  // The keyboard is left to Expo.
  const server = spawn(process.execPath, ['dist/server/cli.mjs', 'start'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST: '0.0.0.0', PUBLIC_URL: url },
  });
  const ended = new AbortController();
  server.once('exit', (code) => {
    if (code) process.exitCode = code;
    ended.abort();
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => ended.abort());

  const env = {
    ...EXPO_ENV,
    EXPO_PUBLIC_SERVER_URL: url,
    REACT_NATIVE_PACKAGER_HOSTNAME: new URL(url).hostname,
  };
  try {
    await runNode([EXPO_CLI, 'start', ...expoArgs], env, ended.signal);
  } catch (error) {
    if (!ended.signal.aborted) throw error;
  } finally {
    server.kill();
  }
}

main(process.argv.slice(2)).catch(exitWith);
