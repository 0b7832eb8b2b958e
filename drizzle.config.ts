import { defineConfig } from 'drizzle-kit';
import { createHash } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = './src/lib/database/migrations';

// Jest and Metro cache migrations.js, with its inlined SQL, by its own content. The checksum
// invalidates that entry when the unreleased initial migration is regenerated.
process.once('exit', () => {
  const sql = readFileSync(`${OUTPUT_DIRECTORY}/0000_initial_schema.sql`);
  const comment = `// SQL checksum: ${createHash('sha256').update(sql).digest('hex')}\n`;
  const modulePath = `${OUTPUT_DIRECTORY}/migrations.js`;
  if (!readFileSync(modulePath, 'utf8').includes(comment)) appendFileSync(modulePath, comment);
});

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/lib/database/schema',
  out: OUTPUT_DIRECTORY,
});
