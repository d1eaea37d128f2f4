import { parseArgs, type ParseArgsConfig } from 'node:util';
import { StartupError } from '../config/settings.js';

/** Parses the command line. An unknown or incomplete option prints `usage`. */
export function parseArguments<Config extends ParseArgsConfig>(
  config: Config,
  usage: string,
): ReturnType<typeof parseArgs<Config>> {
  try {
    return parseArgs(config);
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n${usage}`);
  }
}
