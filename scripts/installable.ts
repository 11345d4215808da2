import { join } from 'node:path';

const ICON_SIZES = [192, 512];
const LARGEST_FILE_BYTES = 8 * 1024 * 1024;

/** Adds the manifest's icons to an exported web app, and a service worker that holds all of its files. */
export async function makeInstallable(folder: string): Promise<void> {
  const [{ default: sharp }, { generateSW }] = await Promise.all([import('sharp'), import('workbox-build')]);
  for (const size of ICON_SIZES)
    await sharp('assets/icon.png')
      .resize(size)
      .toFile(join(folder, `icon-${size}.png`));

  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where Expo files the fonts.
    globIgnores: ['metadata.json', 'sw*.js'],
    importScripts: ['sw-routes.js'],
    dontCacheBustURLsMatching: /(^|\/)(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    navigateFallback: '/app/index.html',
    navigateFallbackAllowlist: [/^\/app([/?]|$)/],
    runtimeCaching: [
      { urlPattern: ({ url }) => url.pathname === '/', handler: async () => Response.redirect('/app/') },
    ],
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
