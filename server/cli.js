#!/usr/bin/env node
import { Command } from 'commander';
import { addBackupCommands } from './commands/backup.js';
import { addCheckCommand } from './commands/check.js';
import { addConfigCommands } from './commands/config.js';
import { addModeratorCommands } from './commands/moderator.js';
import { addSampleCommands } from './commands/sample.js';
import { addServeCommand } from './commands/serve.js';
import { addTransferCommands } from './commands/transfer.js';
import { OperatorError, Refusal } from './errors.js';

const program = new Command('skincare-verify').description('Run and manage the Skincare Verify service.');
addServeCommand(program);
addTransferCommands(program);
addSampleCommands(program);
addModeratorCommands(program);
addConfigCommands(program);
addBackupCommands(program);
addCheckCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call (a missing file, a refused connection) says all there is to say in its message.
  const isExplained = error instanceof OperatorError || error instanceof Refusal || error.syscall;
  console.error(isExplained ? error.message : error);
  process.exitCode = 1;
}
