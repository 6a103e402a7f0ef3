import { readFile, stat } from 'node:fs/promises';
import AdmZip from 'adm-zip';
import { sumBy } from 'es-toolkit';
import { selectByExtension } from '../../common/fileExtensions.js';
import { OperatorError } from '../../common/operatorError.js';
import type { ColumnOverrides } from './columns.js';
import { parseCsv } from './formats/csv.js';
import { parseGeoJson } from './formats/geoJson.js';
import { parseGpx } from './formats/gpx.js';
import { parseKml } from './formats/kml.js';
import { assertWithinRowLimit, runParser, type SourceRow } from './formats/sourceRow.js';

const MAX_FILE_SIZE_MB = 200;
const BYTES_PER_MB = 1024 * 1024;

export interface ReadOptions {
  /** A WHATWG encoding label, by default UTF-8. */
  encoding?: string;
  columnOverrides?: ColumnOverrides;
}

type FileParser = (bytes: Buffer, options: ReadOptions) => SourceRow[];

const parseCsvFile: FileParser = (bytes, { encoding, columnOverrides = {} }) =>
  parseCsv(decodeText(bytes, encoding), columnOverrides);
const parseGeoJsonFile: FileParser = (bytes, { encoding }) =>
  parseGeoJson(decodeText(bytes, encoding));

const PARSERS_BY_EXTENSION: Record<string, FileParser> = {
  '.csv': parseCsvFile,
  '.tsv': parseCsvFile,
  '.txt': parseCsvFile,
  '.geojson': parseGeoJsonFile,
  '.json': parseGeoJsonFile,
  '.kml': (bytes, { encoding }) => parseKml([decodeText(bytes, encoding)]),
  '.kmz': (bytes, { encoding }) =>
    parseKml(extractKmlFiles(bytes).map((kmlBytes) => decodeText(kmlBytes, encoding))),
  '.gpx': (bytes, { encoding }) => parseGpx(decodeText(bytes, encoding)),
};

/** Returns at least one row, or throws an OperatorError that says what is wrong with the file. */
export async function readImportFile(filePath: string, options: ReadOptions): Promise<SourceRow[]> {
  const parseFile = selectByExtension(PARSERS_BY_EXTENSION, filePath);
  const { size } = await stat(filePath).catch(throwReadError);
  assertWithinSizeLimit('The file', size);
  const rows = parseFile(await readFile(filePath).catch(throwReadError), options);
  if (rows.length === 0) throw new OperatorError('The file has no rows or features to import');
  assertWithinRowLimit(rows.length);
  return rows;
}

function decodeText(bytes: Buffer, encoding = 'utf-8'): string {
  return runParser(() => {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which loses curly quotes.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  }, `Cannot decode the file as ${encoding}. Save it as UTF-8, or pass its --encoding, such as windows-1252 or utf-16le`);
}

function extractKmlFiles(bytes: Buffer): Buffer[] {
  const explanation = 'The file is not a valid KMZ archive';
  const entries = runParser(() => new AdmZip(bytes).getEntries(), explanation);
  // adm-zip refuses to inflate an entry past its declared size.
  assertWithinSizeLimit(
    'The unzipped file',
    sumBy(entries, (entry) => entry.header.size),
  );

  // macOS adds a binary "._" twin of each file to the archives that it creates.
  const kmlEntries = entries.filter(({ name }) => /\.kml$/i.test(name) && !name.startsWith('._'));
  if (kmlEntries.length === 0) throw new OperatorError('The KMZ archive holds no .kml file');
  return runParser(() => kmlEntries.map((entry) => entry.getData()), explanation);
}

function assertWithinSizeLimit(subject: string, byteCount: number): void {
  const sizeMb = Math.ceil(byteCount / BYTES_PER_MB);
  if (sizeMb <= MAX_FILE_SIZE_MB) return;
  throw new OperatorError(
    `${subject} is ${sizeMb} MB, and the limit is ${MAX_FILE_SIZE_MB} MB. Split it into smaller files.`,
  );
}

function throwReadError(error: Error): never {
  throw new OperatorError(`Cannot read the file (${error.message})`, { cause: error });
}
