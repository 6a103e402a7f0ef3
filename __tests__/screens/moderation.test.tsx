import { screen } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  server,
  setUpApp,
} from '../support';
import {
  moveCrosshairNorth,
  openQueue,
  postComment,
  reportAsNewUser,
} from '../support/communityActions';

setUpApp();

async function openQueueAsModerator(name: RegExp) {
  await renderApp({ user: await server.createUser({ role: 'moderator' }) });
  await openQueue(name);
}

it('shows no Moderation link to a plain user', async () => {
  await renderApp({ user: await server.createUser() });

  await openTab('Profile');

  await screen.findByText('Your submissions');
  expect(screen.queryByText('Moderation')).toBeNull();
});

describe('a submission', () => {
  beforeEach(async () => {
    const author = await server.createUser();
    await server.createCase({ title: 'The Grassman', status: 'pending', authorId: author.id });
    await openQueueAsModerator(/^Submissions/);
    await pressButton(/The Grassman/);
  });

  it('cannot be rejected without a reason', async () => {
    await pressButton('Reject');

    await pressButton('Reject case');

    expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  });

  it('leaves the queue when rejected', async () => {
    await pressButton('Reject');
    await pressRadio('Duplicate');

    await pressButton('Reject case');

    await screen.findByText('All caught up');
    expect(await server.runSql('SELECT reject_reason FROM cases')).toEqual([
      { rejectReason: 'This place is already on Lorepike.' },
    ]);
  });

  it('can be edited and then approved with a label', async () => {
    await pressButton('Edit case');
    await enterText('Title', 'The Ohio Grassman');
    await pressButton('Save changes');
    await screen.findByText('The Ohio Grassman');
    await pressButton('Approve');
    await pressRadio('Documented');

    await pressButton('Approve and publish');

    await screen.findByText('All caught up');
    expect(await server.runSql('SELECT title, verification FROM cases')).toEqual([
      { title: 'The Ohio Grassman', verification: 'documented' },
    ]);
  });

  it('is shown again, not approved, when it changed during the review', async () => {
    await pressButton('Approve');
    await server.runSql("UPDATE cases SET title = 'Unreviewed', revision = 2");

    await pressButton('Approve and publish');

    expect(await screen.findByText('Unreviewed')).toBeOnTheScreen();
    expect(await server.runSql('SELECT status FROM cases')).toEqual([{ status: 'pending' }]);
  });

  it('lets the moderator suspend its author', async () => {
    await pressButton('Suspend');

    expect(await screen.findByText('Reinstate')).toBeOnTheScreen();
  });
});

describe('a case report', () => {
  it('is sent from Case Detail', async () => {
    const { id } = await server.createCase();
    await renderApp({ user: await server.createUser(), initialUrl: getCaseLink(id) });
    await pressButton('More');
    await pressButton('Report this case');
    await pressRadio('Private property');
    await enterText('Details (optional)', 'New fence.');

    await pressButton('Send report');

    await screen.findByText('Public access');
    expect(await server.runSql('SELECT reason, note FROM case_reports')).toEqual([
      { reason: 'private_property', note: 'New fence.' },
    ]);
  });

  it.each([
    ['Unpublish', 'unpublished'],
    ['Keep listed', 'approved'],
  ])('is closed by %s, which leaves the case %s', async (buttonName, status) => {
    const { id } = await server.createCase({ title: 'The Grassman' });
    const client = server.createClient(await server.createUser());
    await client.POST('/cases/{id}/report', {
      params: { path: { id } },
      body: { reason: 'unsafe' },
    });
    await openQueueAsModerator(/^Reported cases/);
    await pressButton(/The Grassman/);

    await pressButton(buttonName);

    await screen.findByText('No open reports');
    expect(await server.runSql('SELECT status FROM cases')).toEqual([{ status }]);
  });
});

it('takes a kept comment out of the queue', async () => {
  const { id } = await server.createCase();
  await reportAsNewUser(await postComment(await server.createUser(), id, 'Spooky.'));
  await openQueueAsModerator(/^Reported comments/);

  await pressButton('Keep');

  expect(await screen.findByText('No comments to review')).toBeOnTheScreen();
});

describe('the Imported queue', () => {
  beforeEach(async () => {
    await server.runSql(`
      WITH imported AS (
        INSERT INTO imported_rows VALUES (gen_random_uuid(), '', 38.8445, -82.1371, 'a.csv', 2)
        RETURNING id, lat, lng
      )
      INSERT INTO case_drafts (id, lat, lng, title) SELECT *, 'The Grassman' FROM imported`);
    await openQueueAsModerator(/^Imported, 1/);
  });

  it('searches by title', async () => {
    await enterText('Search drafts', 'mothman');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('publishes a draft that is completed in the case form', async () => {
    await pressButton(/^The Grassman/);
    await pressRadio('Cryptid');
    await enterText('Story', 'Drivers report a tall shape that crosses here at dusk.');
    await pressButton(/^Access point/);
    await moveCrosshairNorth(100);
    await pressButton('Set access point');

    await pressButton('Publish');

    await screen.findByText('No imported drafts');
    expect(await server.runSql('SELECT title, status FROM cases')).toEqual([
      { title: 'The Grassman', status: 'approved' },
    ]);
  });

  it('discards a draft', async () => {
    await pressButton('Discard The Grassman');

    await pressButton('Discard draft');

    expect(await screen.findByText('No imported drafts')).toBeOnTheScreen();
  });
});
