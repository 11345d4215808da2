import type { MealSlot } from '@/domain/nutrition/meal-entry';
import type { ActivityLevel } from '@/domain/nutrition/target-records';
import type { Working } from '@/domain/nutrition/targets';

export const meals = {
  title: 'Meals',
  openDiary: 'Open your meals',
  slot: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snacks' } satisfies Record<
    MealSlot,
    string
  >,
  backToToday: 'Go to today',
  add: 'Add food',
  addTo: 'Add food to {{slot}}',
  edit: 'Change food',
  nothingLogged: 'Nothing logged',
  added: 'Added {{name}} to {{slot}}.',
  deleted: 'Deleted {{name}}.',
  deleteEntry: 'Delete {{name}}',
  imported: 'Imported',
  source: {
    myfitnesspal: 'MyFitnessPal',
    cronometer: 'Cronometer',
    nutritionApp: 'Nutrition app',
    healthPlatform: 'Health platform',
  },

  list: { recent: 'Recent', saved: 'Saved' },
  foods: 'Your foods',
  search: 'Search your foods',
  newFood: 'Enter a new food',
  newFoodNamed: 'Enter “{{name}}”',
  noFoods: {
    recent: 'Foods that you log appear here.',
    saved: 'Tap the bookmark on a food to keep it here.',
  },
  noMatch: 'None of these has that name.',
  saveFood: 'Save {{name}}',
  unsaveFood: 'Remove {{name}} from saved foods',
  keep: 'Keep in my saved foods',
  nameExample: 'Porridge with berries',
  portionExample: '1 bowl',
  macrosHint: 'Protein, carbs and fat are optional. Leave any that you do not know.',

  ofTarget: 'of {{target}}',
  atLeast: '{{amount}}+',
  macroOfTarget: '{{amount}} of {{target}}',
  partial: 'Some foods leave out protein, carbs or fat, so a total with + is at least that much.',
  eaten: '{{kcal}} eaten',
  eatenOfTarget: '{{kcal}} eaten of {{target}}',

  target: {
    title: 'Daily target',
    how: 'How this target is worked out',
    setBy: '{{name}} set this target: {{kcal}} a day.',
    noHeight: 'Add your height in Settings to get a calorie target.',
    noHeightCoach: 'There is no automatic target without a height.',
    addHeight: 'Settings',
    resting: 'Used at rest',
    restingFrom:
      'From sex, age ({{age}}), weight ({{weight}}) and height ({{height}}), by the Mifflin-St Jeor formula',
    maintenance: 'Used in a day',
    maintenanceFrom: '{{activity}}, so × {{factor}}',
    deficit: 'To lose weight steadily',
    less: '− {{kcal}}',
    floor: 'Raised to the lowest that we suggest',
    aim: {
      losing: 'This is an estimate, and general guidance. One day above it changes little.',
      noLossGoal: 'With no goal to lose weight, the target keeps weight level.',
      unanswered:
        'The target keeps weight level until the two questions about activity and health are answered.',
      caution:
        'Because of the health answers, the target is not lowered. A doctor, midwife or dietitian can say what is right.',
    } satisfies Record<Working['aim'], string>,
    split: 'Protein, carbs and fat are 25%, 45% and 30% of the calories.',
    changeAnswers: 'Change my answers',
    set: 'Set target',
    setHint: 'It applies from today. Earlier days keep the target that they had.',
    setMacrosHint: 'Left blank, they are 25%, 45% and 30% of the calories.',
    useAutomatic: 'Use the automatic target',
    unansweredCoach: 'The health questions are not answered yet',
    onlyHigher: 'So the target keeps weight level. You can set a higher one, but a lower one is not shown.',
    noneYet: 'There is no height to check a target against either, so one that you set is not shown yet.',
    unused: 'The {{kcal}} that was set is not in use.',
  },

  questions: {
    title: 'Your calorie target',
    promptTitle: 'Two questions about your target',
    prompt: 'Until you answer, it is set to keep your weight level.',
    promptWithCoach: 'Your answers help your coach to set one that is safe for you.',
    answer: 'Answer',
    activity: 'How active is a usual week?',
    level: {
      low: 'Mostly sitting',
      light: 'Lightly active',
      moderate: 'Quite active',
    } satisfies Record<ActivityLevel, string>,
    levelDetail: {
      low: 'Little walking or exercise',
      light: 'Walks, or 1 to 3 workouts',
      moderate: 'On your feet, or 4 or more workouts',
    } satisfies Record<ActivityLevel, string>,
    cautions: 'Do any of these apply?',
    caution: {
      pregnant: 'Pregnant',
      breastfeeding: 'Breastfeeding',
      eatingDisorder: 'An eating disorder, now or in the past',
      none: 'None of these',
    },
    cautionsHint: 'Only you and your coach see this.',
    chooseCaution: 'Choose any that apply, or None of these.',
  },

  tips: {
    write: 'Write a tip',
    label: 'Tip',
    hint: 'It shows in Meals from {{date}}.',
  },
};
