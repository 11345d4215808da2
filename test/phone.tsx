import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { App } from '@/app/app';
import { localDate } from '@/domain/calendar';
import { RECORDS } from '@/domain/records/registry';
import { builtInBadges } from '@/server/catalogue/badges';
import { builtInExercises, exerciseId } from '@/server/catalogue/exercises';
import { write } from '@/services/key-value-store';
import { storage } from '@/services/storage';
import { openDeviceCopy } from '@/store/device-copy';
import { cachePrefix } from '@/store/query-cache';
import { session } from '@/store/session';
import { NO_ROWS, START } from '@/store/state';

/** Opens the whole app on a phone with no signal, for a member who has three sets of squats today. */
export async function openOffline() {
  const [userId, planId] = [randomUUID(), randomUUID()];
  const today = localDate(Date.now(), 'UTC');
  const items = [{ exerciseId: exerciseId('goblet-squat'), sets: 3, reps: 10, loadKg: 8 }];
  const rows = [
    ['profile', userId, { name: 'Ann Archer', timeZone: 'UTC' }],
    [
      'measurement',
      randomUUID(),
      { date: today, kind: 'weight', valueMetric: 90, takenAt: `${today}T00:00:00Z` },
    ],
    ['goal', randomUUID(), { type: 'weight', unit: 'kg', startValue: 90, target: 80, startDate: today }],
    ['plan', planId, { title: 'Starter', startDate: today, weeks: 1 }],
    ['planWorkout', randomUUID(), { planId, dayIndex: 0, title: 'Legs', items }],
  ].map(([type, id, value], seq) => ({
    type,
    id,
    seq,
    editedAt: 1,
    value: RECORDS[type].schema.parse(value),
  }));
  const me = { id: userId, role: 'member', onboarded: true, email: 'ann@example.test', coach: null };
  const cached = Object.entries({ me, exercises: builtInExercises, badges: builtInBadges });

  const before = session.get();
  if (before.status === 'signedIn') await session.signOut(before.account);
  await AsyncStorage.clear();
  await openDeviceCopy(storage, userId).saveReply(START, NO_ROWS, {
    rows,
    position: { ...START, epoch: 'first', complete: true },
  });
  await write(
    storage,
    cached.map(([name, data]) => [`${cachePrefix(userId)}["${name}"]`, JSON.stringify(data)]),
  );
  await session.signIn({ userId, accessToken: 'access', refreshToken: 'refresh' });
  render(<App />);
  return { waiting: () => openDeviceCopy(storage, userId).readOutbox() };
}
