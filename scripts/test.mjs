// npm test: every suite, then one line that sums what their runners reported.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PLAYWRIGHT, installBrowser, installPackages, run, runNode } from './setUp.mjs';

const jestCounts = (report) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
  skipped: report.numPendingTests + report.numTodoTests,
});

const SUITES = [
  {
    name: 'Domain, server and sync',
    start: (report) =>
      run('npm', [
        ...['run', 'test:node', '--', '--reporter=default', '--reporter=json'],
        `--outputFile.json=${report}`,
      ]),
    countsOf: jestCounts,
  },
  {
    name: 'The app as iOS and Android',
    start: (report) => run('npm', ['run', 'test:mobile', '--', '--json', `--outputFile=${report}`]),
    countsOf: jestCounts,
  },
  {
    name: 'The whole product in a browser',
    start: (report) =>
      runNode(['scripts/build-web.mjs']) &&
      runNode([PLAYWRIGHT, 'test', '--reporter=list,json'], {
        env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
      }),
    countsOf: ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
      skipped: stats.skipped,
    }),
  },
];

function runSuite({ name, start, countsOf }, report) {
  console.log(`\n${name}`);
  const succeeded = start(report);
  const counts = fs.existsSync(report)
    ? countsOf(JSON.parse(fs.readFileSync(report, 'utf8')))
    : { passed: 0, failed: 1, skipped: 0 };
  // A file that cannot load fails its runner without failing any test.
  return { ...counts, failed: Math.max(counts.failed, succeeded ? 0 : 1) };
}

installPackages();
await installBrowser();

const reports = fs.mkdtempSync(path.join(os.tmpdir(), 'field-notices-reports-'));
const results = SUITES.map((suite, index) => runSuite(suite, path.join(reports, `${index}.json`)));
fs.rmSync(reports, { recursive: true });

const total = (outcome) => results.reduce((sum, counts) => sum + counts[outcome], 0);
console.log(`\n${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`);
process.exitCode = total('failed') > 0 ? 1 : 0;
