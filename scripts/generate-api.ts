import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import Ajv from 'ajv';
import generateStandaloneCode from 'ajv/dist/standalone';
import { parse } from 'yaml';

const CONTRACT_PATH = 'server/api/openapi.yaml';
const VALIDATED_SCHEMA_NAMES = [
  'Deity',
  'EmblemId',
  'Festival',
  'IllustrationId',
  'IndexItem',
  'Mantra',
  'Pooja',
  'SearchDocument',
  'Text',
];

const DECLARATION_HEADER = `import type { components } from './api.gen';

export interface TypeGuard<Value> {
  (json: unknown): json is Value;
  /** Why the last call returned false. */
  errors: unknown;
}

`;

/** Compiles a type guard `isName` for each schema, so that the app ships no schema compiler. */
function generateTypeGuards() {
  const { components } = parse(readFileSync(CONTRACT_PATH, 'utf8'));
  const ajv = new Ajv({
    code: { source: true, esm: true, lines: true },
    inlineRefs: false,
    messages: false,
    validateFormats: false,
    keywords: ['components'],
    schemas: { api: { components } },
  });
  const referencesByExportName = Object.fromEntries(
    VALIDATED_SCHEMA_NAMES.map((name) => [`is${name}`, `api#/components/schemas/${name}`]),
  );
  const declarations = VALIDATED_SCHEMA_NAMES.map(
    (name) => `export const is${name}: TypeGuard<components['schemas']['${name}']>;\n`,
  );
  writeFileSync(
    'src/catalog/type-guards.gen.js',
    generateStandaloneCode(ajv, referencesByExportName),
  );
  writeFileSync('src/catalog/type-guards.gen.d.ts', DECLARATION_HEADER + declarations.join(''));
}

/** Writes the API's TypeScript types, and the type guards that validate responses. */
export function generateApiFiles() {
  execFileSync('npx', ['openapi-typescript', CONTRACT_PATH, '-o', 'src/catalog/api.gen.ts'], {
    stdio: 'inherit',
  });
  generateTypeGuards();
}
