/** Fails when server/openapi.json or the generated client is stale, and regenerates them. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const CLIENT_DIRECTORY = 'src/services/api/generated';

function readGeneratedFiles(): string {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter((path) => path.endsWith('.ts'))
    .map((path) => join(CLIENT_DIRECTORY, path));
  return ['server/openapi.json', ...clientPaths.sort()]
    .map((path) => readFileSync(path, 'utf8'))
    .join();
}

const previousContent = readGeneratedFiles();
execFileSync('npm', ['run', '-s', 'generate:api']);
if (readGeneratedFiles() !== previousContent) {
  console.error(
    `server/openapi.json or ${CLIENT_DIRECTORY} was stale and has been regenerated. Commit the change.`,
  );
  process.exitCode = 1;
}
