import { describe, expect, it } from 'vitest';
import { starterTemplates } from '@/server/catalogue/templates';
import { intakeOf, library } from '@/server/catalogue/templates/examples';
import { EQUIPMENT } from './exercise';
import type { Intake } from './intake';
import { suggestPlans } from './suggest';

function suggest(answers: Partial<Intake> | undefined, ...finishedTitles: string[]) {
  const finished = starterTemplates
    .filter(({ title }) => finishedTitles.includes(title))
    .map(({ id }) => ({ templateId: id }));
  return suggestPlans(starterTemplates, answers && intakeOf(answers), library, [
    ...finished,
    { templateId: null },
  ]);
}

describe('suggested plans', () => {
  it.each<[Partial<Intake>, string, string]>([
    [{}, 'Your first month', 'noEquipment'],
    [{ equipment: ['dumbbells', 'chair'] }, 'Dumbbells at home', 'usesEquipment'],
    [{ equipment: ['band'] }, 'Resistance band basics', 'usesEquipment'],
    [{ equipment: ['dumbbells'], menopauseStage: 'peri' }, 'Strength through menopause', 'menopause'],
    [{ soreJoints: ['knee'] }, 'Low impact, no jumping', 'kindToJoints'],
    [{ equipment: [...EQUIPMENT] }, 'Full body at the gym', 'rightLevel'],
    [
      { equipment: [...EQUIPMENT], experience: 'intermediate', weekdays: [1, 2, 4, 5] },
      'Barbell strength',
      'fitsDays',
    ],
  ])('for %j start with %s', (answers, title, reason) => {
    const [first] = suggest(answers);
    expect(first?.template.title).toBe(title);
    expect(first?.reasons).toContain(reason);
  });

  it('are only the gentle ones after a yes on the health screen', () => {
    const offered = suggest({ healthFlags: ['heart'], equipment: [...EQUIPMENT], experience: 'advanced' });
    expect(offered.map(({ template }) => template.gentle)).toEqual([true, true, true, true]);
  });

  it('start with the gentle ones when there is no intake', () => {
    const offered = suggest(undefined);
    expect(offered[0]?.template.title).toBe('Your first month');
    expect(offered.map(({ template }) => template.gentle).lastIndexOf(true)).toBe(3);
  });

  it('move one step on from a finished plan, which goes last', () => {
    const offered = suggest({ equipment: ['dumbbells'] }, 'Dumbbells at home');
    expect(offered[0]).toMatchObject({
      template: { title: 'Dumbbells, the next step' },
      reasons: expect.arrayContaining(['nextStep']),
    });
    expect(offered.at(-1)).toMatchObject({
      template: { title: 'Dumbbells at home' },
      reasons: expect.arrayContaining(['doneBefore']),
    });
  });

  it('caution against a plan that is too hard, or needs what she lacks', () => {
    expect(suggest({}).find(({ template }) => template.title === 'Barbell strength')?.reasons).toEqual(
      expect.arrayContaining(['needsEquipment', 'aboveLevel']),
    );
  });
});
