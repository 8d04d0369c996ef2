import path from 'node:path';
import { generateEndpoints } from '@rtk-query/codegen-openapi';

const packageDirectory = path.resolve(__dirname, '..');

void generateEndpoints({
  schemaFile: path.join(packageDirectory, '../../apps/server/openapi.json'),
  outputFile: './src/generated/endpoints.ts',
  apiFile: './src/base-api.ts',
  apiImport: 'baseApi',
  exportName: 'generatedApi',
  encodePathParams: true,
  hooks: true,
  tag: true,
  useUnknown: true,
});
