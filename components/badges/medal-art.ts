import type { Colors } from '@/constants/theme';
import { TIERS, type Tier } from '@/domain/badges/badge';
import { VOCABULARY, type Family, type Measure } from '@/domain/badges/rule';

/** Medals are drawn about the origin. */
export const MEDAL_BOX = '-50 -50 100 100';

const corner = (turn: number, radius: number): string =>
  `${(radius * Math.sin(turn * 2 * Math.PI)).toFixed(1)} ${(-radius * Math.cos(turn * 2 * Math.PI)).toFixed(1)}`;

/** Corners spaced evenly from the top, taking the radii in turn. */
const polygon = (corners: number, radii: number[], offset = 0): string =>
  `M${Array.from({ length: corners }, (_, index) => corner((index + offset) / corners, radii[index % radii.length] ?? 0)).join('L')}Z`;

const scallops = (count: number, radius: number, curve: number): string =>
  `M${corner(0, radius)}${Array.from({ length: count }, (_, index) => `A${curve} ${curve} 0 0 1 ${corner((index + 1) / count, radius)}`).join('')}Z`;

/** Each family's outline, and the enamel inside it. */
const BLANKS: Record<Family, { d: string; enamel: string }> = {
  workouts: { d: polygon(6, [46]), enamel: '#B4451B' },
  consistency: {
    d: 'M-24-40H24Q40-40 40-24V24Q40 40 24 40H-24Q-40 40-40 24V-24Q-40-40-24-40Z',
    enamel: '#1F5FA8',
  },
  plans: { d: 'M0-45Q18-36 38-36V4Q38 32 0 46Q-38 32-38 4V-36Q-18-36 0-45Z', enamel: '#4B44A8' },
  bests: { d: polygon(16, [47, 37]), enamel: '#9C2450' },
  effort: { d: polygon(8, [45], 0.5), enamel: '#3D4B5E' },
  habits: { d: 'M0-47Q16-34 28-22A39 39 0 1 1-28-22Q-16-34 0-47Z', enamel: '#B3302E' },
  steps: { d: 'M-37 42V-7A37 37 0 0 1 37-7V42Z', enamel: '#0E6F86' },
  weighIns: { d: 'M0-44A44 44 0 1 1 0 44A44 44 0 1 1 0-44Z', enamel: '#6B3FA0' },
  weight: { d: 'M40-40V2Q40 40 2 40H-40V-2Q-40-40-2-40Z', enamel: '#1E7A45' },
  waist: { d: 'M-39-41H39Q29 0 39 41H-39Q-29 0-39-41Z', enamel: '#7A4A26' },
  goals: { d: scallops(12, 41, 12), enamel: '#0B726B' },
  maintenance: { d: 'M0-44L44-12L29 41H-29L-44-12Z', enamel: '#4A6B1E' },
  comeback: { d: scallops(4, 33, 23.5), enamel: '#A8560A' },
};

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** Line drawings in a box of 24. */
const EMBLEMS: Record<Measure, string> = {
  workouts: 'M7 12h10M6.5 6.5v11M17.5 6.5v11M2.5 9.5v5M21.5 9.5v5',
  activeWeeks: 'M4 6h16v14H4zM8 3.5V7M16 3.5V7M8.5 13.5l2.5 2.5 4.5-4.5',
  weekStreak: 'M9.5 7.5H7a4.5 4.5 0 0 0 0 9h2.5M14.5 7.5H17a4.5 4.5 0 0 1 0 9h-2.5M8 12h8',
  planWeeks: 'M3.5 7.5l2 2 3.5-4M13 7.5h7.5M3.5 16.5l2 2 3.5-4M13 16.5h7.5',
  plansFinished: 'M6 21V4M6 5h13l-3 4 3 4H6',
  loadRecords: 'M7.5 4h9v6a4.5 4.5 0 0 1-9 0zM7.5 6H3.5q0 5 4 5M16.5 6h4q0 5-4 5M12 14.5V20M8 20h8',
  repsRecords: 'M3.5 12h7M7 8.5v7M14.5 8L18 5v14',
  holdRecords: 'M6 4h12M6 20h12M7.5 4c0 7 9 9 9 16M16.5 4c0 7-9 9-9 16',
  liftedKg: `M7 10h10l3 10H4z${ring(12, 6.5, 3)}`,
  minutesMoved: `${ring(12, 12, 9)}M12 7v5l3.5 2`,
  habitStreak:
    'M12 3c1 5 6.5 6.5 6.5 12a6.5 6.5 0 0 1-13 0c0-2.5 1-4 2.5-5.5.500 2 1.5 2.5 2 2.5-.5-3.5 0-6.5 2-9z',
  stepsInDay: 'M7 8c3 0 3 5 2 8H5.5C4 13 4 8 7 8zM6 20h2.5M17 3c3 0 3 5 1.5 8H15c-1-3-1-8 2-8zM15.5 15H18',
  stepsTotal: `M4 20h12a3 3 0 0 0 0-6H8a3.5 3.5 0 0 1 0-7h5${ring(18.5, 7, 2)}`,
  weighInWeeks: 'M7 4h10q3 0 3 3v10q0 3-3 3H7q-3 0-3-3V7q0-3 3-3zM8 10q4-4 8 0M12 13l1.5-3',
  weightLostPercent: 'M6.5 17.5C3 9 11 4 20 4c0 9-5 17-13.5 13.5zM4 20L14 10',
  waistLostCm: 'M2 7.5h20v9H2zM7 7.5V11M12 7.5v5M17 7.5V11',
  goalsReached: `${ring(12, 12, 9)}${ring(12, 12, 4.5)}M12 12h.01`,
  maintenanceWeeks: 'M3 5.5h18M3 18.5h18M3 12q2.25-3.5 4.5 0t4.5 0 4.5 0 4.5 0',
  comebacks: 'M2.5 18h19M7 18a5 5 0 0 1 10 0M12 5v4M4.5 9.5L7 12M19.5 9.5L17 12',
};

/** Metals look the same in either theme. */
const FINISHES: Record<Tier, { edge: string; rim: string; shine: string }> = {
  bronze: { edge: '#7C4620', rim: '#C98550', shine: '#FFE3CB' },
  silver: { edge: '#69737E', rim: '#C3CBD4', shine: '#FFFFFF' },
  gold: { edge: '#A06A00', rim: '#F8C23A', shine: '#FFF3BF' },
  platinum: { edge: '#3F8FA8', rim: '#CDF4FF', shine: '#FFFFFF' },
};

const SPARKLES =
  'M35-48q1 10 11 11q-10 1-11 11q-1-10-11-11q10-1 11-11ZM-37 27q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8Z';
const RING_RADIUS = 47;

/** The attributes of one SVG path. */
export interface Layer {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  transform?: string;
}

/** The emblem, over one pip for each tier, so that colour is not all that tells tiers apart. */
function marks(measure: Measure, tier: Tier, ink: string, scale: number): Layer[] {
  const pips = TIERS.indexOf(tier) + 1;
  const dots = Array.from({ length: pips }, (_, index) => `M${(index - (pips - 1) / 2) * 7} 22h.01`).join('');
  const emblem = `scale(${scale}) translate(-18 -22) scale(1.5)`;
  return [
    { d: EMBLEMS[measure], fill: 'none', stroke: ink, strokeWidth: 2.1, transform: emblem },
    { d: dots, fill: 'none', stroke: ink, strokeWidth: 4.2, transform: `scale(${scale})` },
  ];
}

export function earnedMedal(measure: Measure, tier: Tier): Layer[] {
  const { d, enamel } = BLANKS[VOCABULARY[measure].family];
  const { edge, rim, shine } = FINISHES[tier];
  return [
    { d, fill: edge, stroke: edge, strokeWidth: 5 },
    { d, fill: rim, stroke: rim, strokeWidth: 3, transform: 'translate(0 -1) scale(.975)' },
    { d, fill: shine, stroke: shine, strokeWidth: 3, transform: 'translate(0 1) scale(.81)' },
    { d, fill: enamel, stroke: edge, strokeWidth: 2.5, transform: 'translate(0 -.4) scale(.81)' },
    ...marks(measure, tier, shine, 1),
    ...(tier === 'platinum' ? [{ d: SPARKLES, fill: shine, stroke: edge, strokeWidth: 1.5 }] : []),
  ];
}

/** An outline, inside a ring that is filled as far as `share`. */
export function lockedMedal(measure: Measure, tier: Tier, share: number, colors: Colors): Layer[] {
  const { d } = BLANKS[VOCABULARY[measure].family];
  const track = {
    d: ring(0, 0, RING_RADIUS),
    fill: 'none',
    strokeWidth: 5,
    transform: 'rotate(90) scale(1 -1)',
  };
  const length = 2 * Math.PI * RING_RADIUS;
  return [
    { ...track, stroke: colors.raised },
    ...(share > 0
      ? [{ ...track, stroke: colors.accent, strokeDasharray: `${length * share} ${length}` }]
      : []),
    { d, fill: colors.raised, stroke: colors.outline, strokeWidth: 2.5, transform: 'scale(.72)' },
    ...marks(measure, tier, colors.secondary, 0.8),
  ];
}
