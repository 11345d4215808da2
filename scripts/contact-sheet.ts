import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { earnedMedal, lockedMedal, MEDAL_BOX, type Layer } from '@/components/badges/medal-art';
import { frameOf, samplesOf, shapesAt } from '@/components/figure/draw-move';
import type { Move } from '@/components/figure/move';
import { MOVES } from '@/components/figure/moves';
import { paint, viewBoxOf } from '@/components/figure/shape';
import { palettes, type Colors } from '@/constants/theme';
import { TIERS } from '@/domain/badges/badge';
import { MEASURES } from '@/domain/badges/rule';
import { findChromium } from './programs';
import { exitWith } from './run';

const MOVES_A_SHEET = 24;
const colors = palettes.dark;

const gridStyle = ({ card, text }: Colors): string =>
  `background:${card};color:${text};font:13px sans-serif;display:grid;grid-template-columns:repeat(4,1fr)`;

function path(props: object): string {
  const attributes = Object.entries(props).map(
    ([name, value]) => `${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}="${value}"`,
  );
  return `<path ${attributes.join(' ')}/>`;
}

function medals(theme: Colors): string {
  const svg = (layers: Layer[]): string =>
    `<svg width="72" height="72" viewBox="${MEDAL_BOX}" stroke-linecap="round" stroke-linejoin="round">${layers.map(path).join('')}</svg>`;
  const cells = MEASURES.map((measure, index) => {
    const locked = lockedMedal(measure, 'silver', index / MEASURES.length, theme);
    return `<div>${measure}<br>${[...TIERS.map((tier) => earnedMedal(measure, tier)), locked].map(svg).join('')}</div>`;
  });
  return `<div style="${gridStyle(theme)}">${cells.join('')}</div>`;
}

function drawing(move: Move, position: number): string {
  const box = frameOf(move, samplesOf(move));
  const paths = shapesAt(move, position, box).map((shape) => path(paint(shape, colors)));
  return `<svg width="120" height="135" viewBox="${viewBoxOf(box)}">${paths.join('')}</svg>`;
}

/** Draws each move's first pose, an in-between and its second, and every medal in both themes, to check by eye. */
async function main(folder = 'test-results'): Promise<void> {
  const cells = [...MOVES].map(([slug, move]) => {
    const positions = move.cyclic ? [0, 0.25, 0.75] : [0, 0.5, 1];
    return `<div>${slug}<br>${positions.map((position) => drawing(move, position)).join('')}</div>`;
  });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1520, height: 960 } });
  mkdirSync(folder, { recursive: true });
  for (let start = 0; start < cells.length; start += MOVES_A_SHEET) {
    await page.setContent(
      `<body style="${gridStyle(colors)}">${cells.slice(start, start + MOVES_A_SHEET).join('')}`,
    );
    await page.screenshot({ path: join(folder, `moves-${start / MOVES_A_SHEET + 1}.png`), fullPage: true });
  }
  await page.setContent(Object.values(palettes).map(medals).join(''));
  await page.screenshot({ path: join(folder, 'medals.png'), fullPage: true });
  await browser.close();
}

main(process.argv[2]).catch(exitWith);
