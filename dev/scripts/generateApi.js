const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { default: generateTypes, astToString, COMMENT_HEADER } = require('openapi-typescript');

const { rootDirectory } = require('./environment');
const { runPython } = require('./python');

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

function generateSchema() {
  const schemaPath = path.join(rootDirectory, 'output/openapi.yaml');
  fs.mkdirSync(path.dirname(schemaPath), { recursive: true });
  runPython(['manage.py', 'spectacular', '--validate', '--fail-on-warn', '--file', schemaPath]);
  return fs.readFileSync(schemaPath, 'utf8');
}

function updateFile(relativePath, content) {
  const filePath = path.join(rootDirectory, relativePath);
  if (!options.check) {
    fs.writeFileSync(filePath, content);
  } else if (fs.readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}

async function generateApi() {
  const schema = generateSchema();
  updateFile('server/openapi.yaml', schema);
  updateFile('frontend/services/api/schema.d.ts', COMMENT_HEADER + astToString(await generateTypes(schema)));
}

generateApi();
