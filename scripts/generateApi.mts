/** Writes the server's OpenAPI document, and the app's types and limits derived from it. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString } from 'openapi-typescript';

const OUTPUT_DIRECTORY = 'apps/mobile/src/api/generated';
const HEADER =
  '// Generated from apps/server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const documentText = execFileSync('poetry', ['run', 'python', '-m', 'holt.openapi'], {
  cwd: 'apps/server',
  encoding: 'utf8',
});
const document = JSON.parse(documentText);
const types = await openapiTS(document, { defaultNonNullable: false });
const limits = JSON.stringify(document['x-limits'], null, 2);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync('apps/server/openapi.json', documentText);
writeFileSync(`${OUTPUT_DIRECTORY}/schema.ts`, HEADER + astToString(types));
writeFileSync(
  `${OUTPUT_DIRECTORY}/limits.ts`,
  `${HEADER}export const LIMITS = ${limits} as const;\n`
);
