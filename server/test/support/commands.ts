import type { Command } from 'commander';
import { vi } from 'vitest';

/** Runs an admin command in this process, and returns what it printed. */
export async function runCommand(command: Command, databaseUrl: string, args: string[]) {
  vi.stubEnv('DATABASE_URL', databaseUrl);
  const log = vi.spyOn(console, 'log').mockReturnValue();
  try {
    command.exitOverride().configureOutput({ writeErr: vi.fn() });
    await command.parseAsync(args, { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
    vi.unstubAllEnvs();
  }
}
