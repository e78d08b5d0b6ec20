// Writes the app's API types and field limits from server/openapi.json.
// With --check, writes nothing and fails if the committed files differ.
const fs = require('node:fs');
const path = require('node:path');

const OPENAPI_PATH = path.join(__dirname, '../server/openapi.json');
const OUTPUT_DIRECTORY = path.join(__dirname, '../src/api/generated');

function getFieldLimit(fieldSchema) {
  // A nullable field keeps its constraints in one branch of anyOf.
  const constraints = Object.assign(
    {},
    fieldSchema,
    ...(fieldSchema.anyOf ?? []),
  );
  const max = constraints.maxLength ?? constraints.maximum;
  return max === undefined
    ? null
    : { min: constraints.minLength ?? constraints.minimum ?? 0, max };
}

function generateLimits(openApi) {
  const limits = {};
  for (const [schemaName, schema] of Object.entries(
    openApi.components.schemas,
  )) {
    for (const [fieldName, fieldSchema] of Object.entries(
      schema.properties ?? {},
    )) {
      const limit = getFieldLimit(fieldSchema);
      if (limit) {
        limits[schemaName] = { ...limits[schemaName], [fieldName]: limit };
      }
    }
  }
  return `${JSON.stringify(limits, null, 2)}\n`;
}

async function generateTypes(openApi) {
  const {
    default: generateSyntaxTree,
    astToString,
    COMMENT_HEADER,
  } = await import('openapi-typescript');
  const syntaxTree = await generateSyntaxTree(openApi, {
    defaultNonNullable: false,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  return COMMENT_HEADER + astToString(syntaxTree);
}

async function main() {
  const openApi = JSON.parse(fs.readFileSync(OPENAPI_PATH, 'utf8'));
  const outputs = {
    'limits.json': generateLimits(openApi),
    'schema.d.ts': await generateTypes(openApi),
  };
  for (const [fileName, content] of Object.entries(outputs)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
    if (!process.argv.includes('--check')) {
      fs.writeFileSync(outputPath, content);
    } else if (fs.readFileSync(outputPath, 'utf8') !== content) {
      console.error(
        `${fileName} differs from server/openapi.json. Run npm run generate:api.`,
      );
      process.exitCode = 1;
    }
  }
}

main();
