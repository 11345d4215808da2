export interface MailedLink {
  kind: 'link' | 'first-admin';
  token: string;
  resetsPassword: boolean;
  /** The part of the URL that the phone app opens. */
  path: string;
}

const SHAPE = /app\/(link|first-admin)(\?[^#]*)?#token=([\w-]+)/;

export function readMailedLink(url: string): MailedLink | null {
  const [path, kind, query = '', token] = SHAPE.exec(url) ?? [];
  if (!path || !token) return null;
  return {
    kind: kind === 'link' ? 'link' : 'first-admin',
    token,
    resetsPassword: query.includes('then=password'),
    path,
  };
}
