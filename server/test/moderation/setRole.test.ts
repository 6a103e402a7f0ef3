import { describe, expect, it } from 'vitest';
import { setRoleCommand } from '../../src/cli/commands/setRole.js';
import { runCommand } from '../support/commands.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db, databaseUrl } = await setUpTestServer();

describe('set-role', () => {
  it.each([
    ['user', 'moderator', 200],
    ['moderator', 'user', 403],
  ] as const)(
    'from %s to %s makes a live session get %i',
    async (role, newRole, expectedStatus) => {
      const user = await createTestUser(db, { email: 'ada@lorepike.test', role });

      await runCommand(setRoleCommand, databaseUrl, [' Ada@Lorepike.test ', newRole]);

      const response = await api.get('/moderation/counts').set(user.headers);
      expect(response.status).toBe(expectedStatus);
    },
  );

  it('lists the roles when given another word', async () => {
    const result = runCommand(setRoleCommand, databaseUrl, ['ada@lorepike.test', 'admin']);

    await expect(result).rejects.toThrow('Allowed choices are user, moderator');
  });
});
