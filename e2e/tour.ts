import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { clientOf } from '../test/client';

const ENTRY = /(\w+): \{\s*path: '([^']*)',\s*component:/g;

/** Each route's path by its name. Read from the source, since the tables import React Native. */
export const PATHS = Object.fromEntries(
  readdirSync('app', { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => [...readFileSync(join('app', file), 'utf8').matchAll(ENTRY)])
    .map(([, name, path]) => [name, path])
    .filter(([name]) => name !== 'Tabs'),
);

/** A coach opens a member's screens under `members/:memberId/`. What the path does not name goes in the query. */
function urlOf({ screen, params = {}, ofMember }) {
  const query = new URLSearchParams(params);
  const path = PATHS[screen].replace(/:(\w+)/g, (_, name) => {
    query.delete(name);
    return params[name];
  });
  return `/app/${ofMember ? `members/${ofMember}/` : ''}${path}${query.size ? `?${query}` : ''}`;
}

/** Goes there as the browser's Back button would, which is much quicker than loading the app again. */
export async function visit(page, stop) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, urlOf(stop));
  await settle(page);
}

export async function settle(page) {
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
  await expect(page.locator('[role=progressbar][aria-label=Loading]:visible')).toHaveCount(0);
}

/** By the part of her address before the @. */
export async function demoPerson(server, name) {
  const { password } = (await server.anonymous.get('/service')).demo;
  const credentials = { email: `${name}@demo.example`, password };
  return clientOf(server, { ...credentials, ...(await server.anonymous.post('/auth/login', credentials)) });
}

/** Ids of things in the demo for the screens to show. */
export async function demoIds(server) {
  const [margaret, coach] = [await demoPerson(server, 'margaret'), await demoPerson(server, 'coach')];
  const list = async (path) => (await margaret.get(path)).items;
  // A job awards them, just after the demo starts.
  await expect.poll(() => margaret.list('badges')).not.toEqual([]);
  const rows = (await margaret.sync()).changes.filter(({ value }) => value);
  const last = (type) => rows.findLast((row) => row.type === type);
  const communityId = (await list('/communities')).find(({ joined }) => joined).id;
  return {
    memberId: margaret.id,
    coachId: coach.id,
    goalId: rows.find(({ type, value }) => type === 'goal' && value.type === 'weight').id,
    planId: last('plan').id,
    workoutId: last('planWorkout').id,
    logId: last('workoutComment').value.workoutLogId,
    exerciseId: last('planWorkout').value.items.find(({ section }) => section === 'main').exerciseId,
    badgeId: (await margaret.list('badges'))[0].badgeId,
    templateId: (await list('/plan-templates'))[0].id,
    threadId: (await list('/threads'))[0].id,
    roomId: (await list('/appointments')).find(({ kind }) => kind === 'session').roomId,
    classId: (await list('/classes')).find(({ host }) => host.id === coach.id).id,
    communityId,
    postId: (await list(`/communities/${communityId}/posts`))[0].id,
  };
}
