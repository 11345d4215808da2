import type { FileAnswers, FileFormat } from '@/domain/imports/files';
import { refuse } from '@/domain/problem';
import { Findings } from './entries';
import { isFit, readFit } from './readers/fit';
import { hevy } from './readers/hevy';
import { cronometer, myFitnessPal } from './readers/meals';
import { strong } from './readers/strong';
import { isTcx, readTcx } from './readers/tcx';
import { weights } from './readers/weights';
import { findHeader, openTable } from './table/table';

/** Weigh-ins go last, as they ask the least of a header. */
const TABLE_FORMATS = [strong, hevy, cronometer, myFitnessPal, weights];

const isZip = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

function textOf(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuse('fileNotUtf8', 'file');
  }
}

async function readInto(
  findings: Findings,
  bytes: Buffer,
  answers: FileAnswers,
  timeZone: string,
): Promise<FileFormat> {
  if (bytes.length === 0) refuse('fileEmpty', 'file');
  if (isZip(bytes)) refuse('fileZipped', 'file');
  if (isFit(bytes)) {
    readFit(bytes, findings);
    return 'fit';
  }
  const text = textOf(bytes);
  if (isTcx(text)) {
    await readTcx(text, timeZone, findings);
    return 'tcx';
  }
  const start = findHeader(text, TABLE_FORMATS) ?? refuse('unknownFormat', 'file');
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
  if (findings.found.length + findings.skippedCount === 0) refuse('fileEmpty', 'file');
  return { format, findings };
}
