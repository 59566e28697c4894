import { readFileSync, writeFileSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import { colors } from '@/lib/theme/colors';
import { drawWebIcon } from '../app-icons';

const ICONS = [
  { src: 'icon-192.png', side: 192, purpose: 'any' },
  { src: 'icon-512.png', side: 512, purpose: 'any' },
  { src: 'icon-maskable.png', side: 512, purpose: 'maskable' },
] as const;

/** Adds to an exported site what a browser needs to install it, and what static hosts look for. */
export function addAppManifest(site: string, { name, description, experiments }: ExpoConfig) {
  const write = (file: string, content: string | Buffer) =>
    writeFileSync(`${site}/${file}`, content);
  const root = `${experiments?.baseUrl ?? ''}/`;
  for (const { src, side, purpose } of ICONS) write(src, drawWebIcon(side, purpose));
  write(
    'manifest.json',
    JSON.stringify({
      id: root,
      name,
      short_name: name,
      description,
      start_url: root,
      scope: root,
      display: 'standalone',
      background_color: colors.background,
      theme_color: colors.background,
      icons: ICONS.map(({ src, side, purpose }) => ({
        src,
        sizes: `${side}x${side}`,
        type: 'image/png',
        purpose,
      })),
    }),
  );

  const head = [
    `<link rel="manifest" href="${root}manifest.json">`,
    `<link rel="apple-touch-icon" href="${root}${ICONS[0].src}">`,
    // It shows before the script has loaded, and around the app on an iPhone.
    `<style>html { background: ${colors.background} }</style>`,
  ];
  const page = readFileSync(`${site}/index.html`, 'utf8').replace('</head>', `${head.join('')}$&`);
  write('index.html', page);
  // Many hosts answer an unknown address with this page, so a screen's address opens the app.
  write('404.html', page);
  // Without it, hosts that run Jekyll leave out the _expo folder.
  write('.nojekyll', '');
}
