import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The first link in some text, and the token in its fragment. */
export function linkIn(text) {
  const [link, token] = /http\S+#token=([\w-]+)/.exec(text) ?? [];
  return { link, token };
}

/** What the server has written to its outbox folder for one address, oldest first. */
export function readOutbox(dataDir, to) {
  const folder = join(dataDir, 'outbox');
  return (existsSync(folder) ? readdirSync(folder).sort() : [])
    .map((name) => ({ name, text: readFileSync(join(folder, name), 'utf8') }))
    .filter(({ text }) => text.startsWith(`To: ${to}\n`))
    .map(({ name, text }) => ({ name, text, subject: /^Subject: (.*)$/m.exec(text)[1], ...linkIn(text) }));
}
