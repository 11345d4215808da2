import type { FileFormat } from '@/domain/imports/files';
import type { MealEntry } from '@/domain/nutrition/meal-entry';
import { refuse } from '@/domain/problem';
import { clipped } from '../entries';
import { momentReader } from '../table/dates';
import { plain, type Column } from '../table/header';
import { amountReader } from '../table/numbers';
import { cellOf, eachRow, omissionNoter, type TableFormat } from '../table/table';
import { valueIn } from '../table/units';

const MAIN_MEALS = ['breakfast', 'lunch', 'dinner'] as const;

const slotNamed = (meal: string): MealEntry['slot'] =>
  MAIN_MEALS.find((slot) => slot === plain(meal)) ?? 'snack';

/** The two apps differ only in what they call their columns. */
function mealFormat(format: FileFormat, names: Record<'meal' | 'name', string>): TableFormat {
  return {
    format,
    recognise(header) {
      const dated = header.find('date day');
      const named = header.find(names.name);
      const energy = header.columns.find(
        ({ name, unit }) => /^(calories|energy)$/.test(name) && unit !== 'kj',
      );
      if (!dated || !named || !energy) return undefined;
      const [meal, portion, protein, carbs, fat] = [
        names.meal,
        'amount',
        'protein',
        'carbohydrates carbs',
        'fat',
      ].map((name) => header.find(name));

      return async (table, answers, findings) => {
        const readMoment = await momentReader(table, dated, answers);
        const readAmount = amountReader(table);
        const noteOmissions = omissionNoter(findings, { mealNotes: header.find('note notes') });
        await eachRow(table, findings, (row) => {
          if (/^(daily)?totals?$/.test(plain(cellOf(row, meal)))) refuse('totalRow');
          const date = readMoment(cellOf(row, dated)).date ?? refuse('required', 'date');
          const slot = slotNamed(cellOf(row, meal));
          // Taken first, so that mending a bad row later does not renumber those after it.
          const id = findings.nextId(`${date}:${slot}`);
          const grams = (column: Column | undefined, field: string): number | null =>
            valueIn(readAmount(cellOf(row, column), field, true), 'g');
          const entry = {
            type: 'mealEntry' as const,
            date,
            slot,
            name: clipped(cellOf(row, named), 200),
            portion: clipped(cellOf(row, portion), 100),
            kcal: valueIn(readAmount(cellOf(row, energy), 'kcal'), 'kcal') ?? refuse('required', 'kcal'),
            proteinG: grams(protein, 'proteinG'),
            carbsG: grams(carbs, 'carbsG'),
            fatG: grams(fat, 'fatG'),
          };
          noteOmissions(row);
          findings.found.push({ line: row.line, id, entry });
        });
      };
    },
  };
}

export const cronometer = mealFormat('cronometer', { meal: 'group', name: 'foodname' });

/** Its own export names no foods, so an entry then takes its meal's name. */
export const myFitnessPal = mealFormat('myfitnesspal', { meal: 'meal', name: 'food meal' });
