// Writes the generated files. With --check, fails if one of them is stale instead.
import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { generate, PostgresDialect } from 'kysely-codegen';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { OperatorError, runEntryPoint } from '../src/common/operatorError.js';
import { generateOpenApiJson } from '../src/http/openApi.js';
import { routes } from '../src/routes.js';

async function generateTableTypes(): Promise<string> {
  const connectionString = await createTemporaryDatabase();
  const dialect = new PostgresDialect();
  const db = await dialect.introspector.connect({ connectionString, dialect });
  try {
    return await generate({
      db,
      dialect,
      camelCase: true,
      excludePattern: '(migrations|spatial_ref_sys|geometry_columns|geography_columns)',
      typeMapping: { int8: 'number', timestamptz: 'Date' },
      outFile: null,
    });
  } finally {
    await db.destroy();
    await dropDatabase(connectionString);
  }
}

await runEntryPoint(async () => {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const contentByPath = {
    'src/db/tables.ts': await generateTableTypes(),
    'openapi.json': generateOpenApiJson(routes),
  };

  for (const [path, content] of Object.entries(contentByPath)) {
    const fileUrl = new URL(`../${path}`, import.meta.url);
    if (!options.check) {
      await writeFile(fileUrl, content);
    } else if ((await readFile(fileUrl, 'utf8')) !== content) {
      throw new OperatorError(`server/${path} is stale. Run: npm --prefix server run generate`);
    }
  }
});
