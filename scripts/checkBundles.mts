// Fails if an exported phone bundle contains a module from dev/.
import { readdirSync, readFileSync } from 'node:fs';

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const [sourceMapName] = readdirSync(directory).filter((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`the ${platform} source map does not list /src/App.tsx`);
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  if (developmentSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
