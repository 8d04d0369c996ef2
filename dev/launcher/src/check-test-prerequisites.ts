import { parseArgs } from 'node:util';
import {
  exitWithProblems,
  listBrowserProblems,
  listServerProblems,
  warnAboutMissingVideoPrograms,
} from './prerequisites';
import { findServerPython } from './programs';

const { values: options } = parseArgs({ options: { browser: { type: 'boolean' } } });

const problems = [
  ...listServerProblems(findServerPython()),
  ...(options.browser ? listBrowserProblems() : []),
];
if (problems.length > 0) exitWithProblems(problems);
warnAboutMissingVideoPrograms();
