// Runs the server's tests on real PostgreSQL: the one at TEST_DATABASE_URL, or a throw-away cluster.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { startCluster } from './postgres-cluster.mjs';

const given = process.env.TEST_DATABASE_URL;
const cluster = given ? undefined : await startCluster();
const args = process.argv.length > 2 ? process.argv.slice(2) : ['server/'];

const vitest = spawn(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...args], {
  cwd: fileURLToPath(new URL('..', import.meta.url)),
  env: { ...process.env, TEST_DATABASE_URL: given ?? cluster.url },
  stdio: 'inherit',
});
// Outlive the tests, so that the cluster is stopped.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => vitest.kill(signal));

const [code] = await once(vitest, 'exit');
await cluster?.stop();
process.exitCode = code ?? 1;
