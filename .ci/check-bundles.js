// Fails if a source map under the given directory lists a module from dev/.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PLATFORMS = ['android', 'ios', 'web'];
const exportDirectory = process.argv[2];

function listSources(platform) {
  return readdirSync(exportDirectory, { recursive: true })
    .filter(file => file.includes(`/${platform}/`) && file.endsWith('.map'))
    .flatMap(file => JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8')).sources);
}

for (const platform of PLATFORMS) {
  const sources = listSources(platform).filter(source => !source.includes('node_modules/'));
  const devSources = sources.filter(source => /(^|\/)dev\//.test(source));
  if (!sources.some(source => source.includes('src/root/'))) {
    throw new Error(`${exportDirectory} has no source map of the ${platform} bundle.`);
  }
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} project modules, none from dev/`);
}
