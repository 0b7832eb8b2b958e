// Fails if a production bundle contains development, test or browser code.
import { readdirSync, readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE =
  /^\/?(dev|test)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web)\//;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const mapFileName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapFileName}`, 'utf8'));
  if (!sources.some((source) => /^\/?src\/root\.tsx$/.test(source))) {
    throw new Error(`The source map of platform=${platform} does not list src/root.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
