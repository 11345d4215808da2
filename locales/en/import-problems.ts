/** Why a file, one of its lines, or something that a device sent could not be imported. */
export const importProblems = {
  needsUnit: 'The file does not say whether its weights are in kilograms or pounds. Choose a unit: kg or lb.',
  needsDateOrder:
    'The file’s dates could have the day first or the month first. Choose a date order: dmy or mdy.',
  fileTooLarge: 'That file is larger than the limit of {{max}} MB. Export a shorter period.',
  fileTooLong: 'That file has more than {{max}} lines. Export a shorter period.',
  tooManyActivities: 'That file has more than {{max}} activities. Export a shorter period.',
  rowTooLong: 'Line {{line}} is far too long to be a row, so the rest of the file cannot be read.',
  fileEmpty: 'That file is empty: it holds no workouts, weigh-ins or meals.',
  fileZipped:
    'That is a compressed file or a spreadsheet. Unzip it and choose a file inside, or save the sheet as “CSV UTF-8”.',
  fileNotUtf8:
    'That file is neither UTF-8 text nor a FIT file. If it is a table, open it and save it as “CSV UTF-8”.',
  fileDamaged: 'That FIT file is damaged or incomplete. Export it again.',
  noActivity:
    'That file holds no finished activity. Routes, planned workouts and weigh-ins are not read from FIT or TCX.',
  brokenXml: 'That TCX file is damaged or incomplete at line {{line}}. Export it again.',
  unclosedQuote: 'A quotation mark on line {{line}} is never closed, so the rest of the file cannot be read.',
  unknownFormat:
    'We do not recognise that file’s format. Choose a CSV from Strong, Hevy, MyFitnessPal or Cronometer, a CSV with columns headed Date and Weight, or a FIT or TCX file.',
  severalPeople: 'That file holds the weigh-ins of more than one person. Export only your own.',
  tooManyExercises: 'That file would give you more than {{max}} exercises of your own.',
  notOnboarded: 'Finish setting up your account first.',
  extraCells:
    'It has more cells than the header. Put quotation marks around any value with a separator in it.',
  unreadableDate: '“{{found}}” is not a date or time that we can read. Write it like 2026-09-03 07:30.',
  unreadableNumber: '{{field}} “{{found}}” is not a number that we can read.',
  unreadableCell: '{{field}} “{{found}}” is not one that we can read.',
  unclearNumber: '{{field}} “{{found}}” could be thousands or a decimal. Write it like 1200 or 1.2.',
  unclearStone: '“{{found}}” stone could mean a fraction or pounds. Write it like 14 st 2 lb.',
  notMeasured: 'It has no weight.',
  anotherTable: 'Another table starts here, so this line and the rest are left out.',
  totalRow: 'It is a total of other lines.',
  externalIdTaken: 'That externalId already names another type of record.',
  wrongProvider: 'This key can import only as the provider “{{found}}”.',
  noHabitNamed: 'You have no habit called “{{found}}”.',
  twoHabitsNamed: 'You have two habits called “{{found}}”. Rename one.',
  measuredDifferently:
    'Those two are measured differently, such as in reps and in time, so their sets cannot be merged.',
};
