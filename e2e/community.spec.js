import { FRIENDS_PHONES } from '@hopward/dev/logins.js';
import { times } from '@hopward/server/test/support/caller.js';
import { addMeetup, addPost } from '@hopward/server/test/support/records.js';
import { expect, expectAccessible, press, test } from './support/test.js';

test('acceptance 10: a fifth person cannot join a full meetup of four', async ({ api, app }) => {
  const [host, fifth, ...joiners] = await Promise.all(times(5, () => api.signIn()));
  const { id } = await addMeetup(host, api.clock);
  for (const joiner of joiners) await joiner.ok.post(`/posts/${id}/join`);
  await app.open('/community', { as: fifth });
  await app.tap(/^Friday/);
  await expect(app.text('4 of 4 joined')).toBeVisible();
  await expect(app.button('Join')).toBeDisabled();
});

test('acceptance 12: a comment sent offline shows "You\'re offline", and its draft remains', async ({ api, app }) => {
  const { id } = await addPost(api.operator);
  await app.open(`/posts/${id}`, { as: await api.signIn() });
  await app.field('Write a comment').fill('Count me in');
  await app.page.context().setOffline(true);
  await app.tap('Send');
  await expect(app.toast).toContainText("You're offline");
  await expect(app.field('Write a comment')).toHaveValue('Count me in');

  await app.page.context().setOffline(false);
  await app.tap('Send');
  await expect(app.heading('1 comment')).toBeVisible();
  await expect(app.field('Write a comment')).toHaveValue('');
  await expectAccessible(app.page);
  await app.tap('Delete comment');
  await app.tap('Delete');
  await expect(app.heading('0 comments')).toBeVisible();
});

test('a meetup and a recipe are written, and a post is deleted', async ({ api, app }) => {
  await app.open('/compose', { as: await api.signIn() });
  await app.radio('Meetup').click();
  await app.field('Title').fill('Cask night');
  await app.field('Where').fill('麦浪');
  await app.page.getByLabel('When (China time)').fill('2020-01-01T20:00');
  await app.tap('Publish');
  await expect(app.toast).toContainText('Choose a time in the future');
  await app.page.getByLabel('When (China time)').fill('2099-03-06T20:30');
  await app.tap('Publish');
  await expect(app.text('Fri 6 Mar, 20:30')).toBeVisible();
  await expect(app.text('1 of 6 joined')).toBeVisible();

  await app.open('/community');
  await app.radio('Recipe').click();
  await app.tap('Write the first');
  const recipe = {
    Title: 'Porter',
    Style: 'Porter',
    'Batch size (L)': '20',
    'Original gravity': '1.05',
    'Final gravity': '1.06',
    Malts: 'Brown',
    Hops: 'Fuggle',
    Yeast: 'Ale',
    Steps: 'Mash',
  };
  for (const [label, value] of Object.entries(recipe)) await app.field(label).fill(value);
  await app.tap('Publish');
  await expect(app.text('Must be below the original gravity')).toBeVisible();
  await app.field('Final gravity').fill('1.012');
  await app.tap('Publish');
  await expect(app.text('1.050')).toBeVisible();
  await app.tap('Delete post');
  await app.tap('Delete');
  await expect(app.text('No posts yet')).toBeVisible();
});

test('a meetup is joined, left and reported, and an operator restores it', async ({ api, app, desk }) => {
  const [host, reader, ...others] = await Promise.all(times(4, () => api.signIn()));
  const { id } = await addMeetup(host, api.clock);
  for (const other of others) await other.ok.post('/reports', { targetId: id });
  await app.open(`/posts/${id}`, { as: reader });
  await app.tap('Join');
  await expect(app.text('2 of 4 joined')).toBeVisible();
  await app.tap('Leave');
  await expect(app.text('1 of 4 joined')).toBeVisible();
  await app.tap('Report');
  await app.radio('Spam or advertising').click();

  const status = async () => (await api.guest.get(`/posts/${id}`)).status;
  await expect.poll(status).toBe(404);
  await desk.goto('/console/reports');
  await expect(desk.getByText('Spam or advertising')).toBeVisible();
  await press(desk, 'Restore');
  await expect.poll(status).toBe(200);
});

test('a contact is found by hash alone, followed and blocked', async ({ api, app }) => {
  await addPost(await api.signIn({ phone: FRIENDS_PHONES[2], nickname: 'Nora' }));
  await app.open('/friends', { as: await api.signIn() });
  await app.tap('Find contacts');
  const [request] = await Promise.all([app.page.waitForRequest('**/contacts/match'), app.tap('Check my contacts')]);
  expect(request.postDataJSON()).toEqual({ hashes: times(3, () => expect.stringMatching(/^[0-9a-f]{64}$/)) });
  await app.tap('Nora');
  await app.tap('Follow');
  await expect(app.button('Unfollow')).toBeVisible();
  await expect(app.button(/^Friday/)).toBeVisible();
  await app.tap('Block');
  await app.confirm('Block');
  await expect(app.button('Unblock')).toBeVisible();
  await expect(app.button(/^Friday/)).toBeHidden();
});
