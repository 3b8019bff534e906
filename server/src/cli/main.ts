#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json';
import { demoCommand } from './demo';
import { restoredCommand } from './restored';
import { serveCommand } from './serve';
import { exportCommand } from './export';
import { importCommand } from './import';
import { verifyCommand } from './verify';

const program = new Command(manifest.name)
  .description(manifest.description)
  .version(manifest.version);
for (const command of [
  demoCommand,
  serveCommand,
  restoredCommand,
  importCommand,
  exportCommand,
  verifyCommand,
])
  program.addCommand(command);

await program.parseAsync().catch((error: Error) => program.error(error.message));
