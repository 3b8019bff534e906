// Rewrites the one migration from server/src/*/tables.ts, then appends guards.sql to it.
import { execFileSync } from 'node:child_process';
import { appendFileSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
rmSync('migrations', { recursive: true, force: true });

const options = ['--dialect=postgresql', '--schema=src/*/tables.ts', '--out=migrations'];
execFileSync('npx', ['--no', '--', 'drizzle-kit', 'generate', '--name=initial', ...options], {
  stdio: 'inherit',
});

const BREAK = '\n--> statement-breakpoint\n';
const guards = readFileSync('scripts/guards.sql', 'utf8').split('\n\n');
appendFileSync('migrations/0000_initial.sql', BREAK + guards.join(BREAK));
