import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../../common/operatorError.js';
import { catalogFileSchema, type CatalogEntry } from './catalog.schemas.js';

const CATALOG_DIRECTORY = new URL('../../../data/cases/', import.meta.url);

export async function readCatalog(): Promise<CatalogEntry[]> {
  const fileNames = (await readdir(CATALOG_DIRECTORY)).filter((name) => name.endsWith('.json'));
  return (await Promise.all(fileNames.map(readCatalogFile))).flat();
}

async function readCatalogFile(fileName: string): Promise<CatalogEntry[]> {
  const content = await readFile(new URL(fileName, CATALOG_DIRECTORY), 'utf8');
  const result = catalogFileSchema.safeParse(JSON.parse(content));
  if (!result.success) {
    throw new OperatorError(`data/cases/${fileName} is invalid:\n${z.prettifyError(result.error)}`);
  }
  const state = basename(fileName, '.json').toUpperCase();
  return result.data.map((entry) => ({ ...entry, state }));
}
