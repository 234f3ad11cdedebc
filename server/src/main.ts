#!/usr/bin/env node
import { createProgram } from './cli/program';
import { OperatorError } from './operatorError';

try {
  await createProgram(process.env).parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
