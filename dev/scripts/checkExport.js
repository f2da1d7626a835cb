const fs = require('node:fs');
const path = require('node:path');

const { rootDirectory } = require('./environment');

const exportDirectory = path.join(rootDirectory, 'dist');
const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'));

for (const platform of ['android', 'ios']) {
  const sourceMapPath = path.join(exportDirectory, `${fileMetadata[platform].bundle}.map`);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  if (!sources.includes('/frontend/registerApp.js')) {
    throw new Error(
      `The ${platform} source map does not list /frontend/registerApp.js, so its paths cannot be checked.`,
    );
  }
  const developmentSources = sources.filter((source) => /^\/(dev|tests|e2e)\//.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} export contains development files: ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
