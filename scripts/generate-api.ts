import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { parse } from 'yaml';

const CONTRACT_PATH = 'server/api/openapi.yaml';

/** Writes the API's TypeScript types, and the JSON Schemas that responses are validated against. */
export function generateApiFiles() {
  execFileSync('npx', ['openapi-typescript', CONTRACT_PATH, '-o', 'src/catalog/api.gen.ts'], {
    stdio: 'inherit',
  });

  const contract = readFileSync(CONTRACT_PATH, 'utf8');
  const { schemas } = parse(contract.replaceAll('#/components/schemas/', '#/$defs/')).components;
  const omitDescriptions = (key: string, value: unknown) =>
    key === 'description' ? undefined : value;
  writeFileSync(
    'src/catalog/api-schemas.gen.json',
    `${JSON.stringify(schemas, omitDescriptions, 2)}\n`,
  );
}
