export type ColumnUnit = 'kg' | 'lb' | 'st' | 'm' | 'km' | 'mi' | 'sec' | 'min' | 'g' | 'kcal' | 'kj';

const SPELLINGS: Record<ColumnUnit, string> = {
  kg: 'kg kgs kilo kilos kilogram kilograms кг',
  lb: 'lb lbs pound pounds',
  st: 'st stone stones',
  m: 'm meter meters metre metres',
  km: 'km kms kilometers kilometres',
  mi: 'mi mile miles',
  sec: 's sec secs seconds',
  min: 'min mins minutes',
  g: 'g grams',
  kcal: 'kcal',
  kj: 'kj',
};

const UNITS = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, all]) =>
    all.split(' ').map((word) => [word, unit as ColumnUnit]),
  ),
);

export const unitNamed = (word: string): ColumnUnit | undefined =>
  UNITS.get(word.toLowerCase().replace(/\.$/, ''));

/** Lower-case words, with no accents or punctuation. */
export const plainWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}%]+/gu) ?? [];

export const plain = (text: string): string => plainWords(text).join('');

export interface Column {
  index: number;
  /** Plain and without its unit, so "Weight (kg)", "weight_kg" and "WeightKg" are all `weight`. */
  name: string;
  unit?: ColumnUnit;
}

function columnOf(title: string, index: number): Column {
  const words = plainWords(title.replace(/([a-z])(Kg|Lbs?|Km|Miles|Seconds)$/, '$1 $2'));
  const unit = words.map(unitNamed).find(Boolean);
  const named = unit ? words.filter((word) => word !== 'in' && !unitNamed(word)) : words;
  return { index, unit, name: named.join('') || (unit ?? '') };
}

/** Columns come and go between an app's versions, so they are found by name. */
export class Header {
  readonly columns: Column[];
  /** Counts cells with no title too. */
  readonly width: number;

  constructor(titles: readonly string[]) {
    this.width = titles.length;
    // A spreadsheet pads its rows with empty cells.
    this.columns = titles.slice(0, titles.findLastIndex(Boolean) + 1).map(columnOf);
  }

  /** `names` is a list with spaces between, best first. */
  find(names: string): Column | undefined {
    return names
      .split(' ')
      .map((name) => this.columns.find((column) => column.name === name))
      .find(Boolean);
  }
}
