import type { FileAnswers, FileFormat } from '@/domain/imports/files';
import { refuse } from '@/domain/problem';
import { Findings } from './entries';
import { readFit } from './readers/fit';
import { isFit } from './readers/fit-messages';
import { hevy } from './readers/hevy';
import { cronometer, myFitnessPal } from './readers/meals';
import { strong } from './readers/strong';
import { isTcx, readTcx } from './readers/tcx';
import { weights } from './readers/weights';
import { findHeader, openTable } from './table/table';

/** Weigh-ins go last, as they ask the least of a header. */
const TABLE_FORMATS = [strong, hevy, cronometer, myFitnessPal, weights];

/** Zip (and so .xlsx), gzip and the older .xls. */
const isPacked = (bytes: Buffer): boolean => /^(504b0304|1f8b08|d0cf11e0)/.test(bytes.toString('hex', 0, 4));

/** A spreadsheet's "Unicode text" is UTF-16, and starts with a mark that says so. */
const MARKS: Partial<Record<string, string>> = { fffe: 'utf-16le', feff: 'utf-16be' };

function unicodeIn(bytes: Buffer): string | undefined {
  try {
    return new TextDecoder(MARKS[bytes.toString('hex', 0, 2)] ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

async function readInto(
  findings: Findings,
  bytes: Buffer,
  answers: FileAnswers,
  timeZone: string,
): Promise<FileFormat> {
  if (bytes.length === 0) refuse('fileEmpty', 'file');
  if (isPacked(bytes)) refuse('fileZipped', 'file');
  if (isFit(bytes)) {
    await readFit(bytes, findings);
    return 'fit';
  }
  const unicode = unicodeIn(bytes);
  if (unicode && isTcx(unicode)) {
    await readTcx(unicode, timeZone, findings);
    return 'tcx';
  }
  const text = unicode ?? bytes.toString('latin1');
  const start = findHeader(text, TABLE_FORMATS);
  // Excel's plain "CSV" does not name its code page. A wrong guess would garble names, but weigh-ins have none.
  if (unicode === undefined && start?.format !== 'weights') refuse('fileNotUtf8', 'file');
  if (!start) refuse('unknownFormat', 'file');
  await start.read(await openTable(text, start), answers, findings);
  return start.format;
}

/** Recognises a file by its content, and reads it all before anything is saved. */
export async function readFile(
  bytes: Buffer,
  answers: FileAnswers,
  timeZone: string,
): Promise<{ format: FileFormat; findings: Findings }> {
  const findings = new Findings();
  const format = await readInto(findings, bytes, answers, timeZone);
  if (findings.found.length + findings.skippedCount === 0)
    refuse(format === 'fit' || format === 'tcx' ? 'noActivity' : 'fileEmpty', 'file');
  return { format, findings };
}
