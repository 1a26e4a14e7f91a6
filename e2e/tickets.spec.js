import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

test.use({ sample: false });

const button = (page, name) => page.getByRole('button', { name });

async function reply(page, text) {
  await page.getByRole('textbox', { name: 'Reply' }).fill(text);
  await button(page, 'Send reply').click();
}

test('acceptance check 12: a staff reply answers the ticket and shows in its thread', async ({
  page,
  signIn,
  openPage,
}) => {
  await signIn(page, { displayName: 'Sam' });
  await page.goto('/tickets');
  await expect(page.getByText('How can we help?')).toBeVisible();
  await button(page, 'New ticket').click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('My request is still pending');
  await page.getByRole('radio', { name: 'Verification' }).click();
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('I sent a <b>night cream</b> last week. Is anything missing?');
  await expectAccessible(page);
  await screenshot(page, 'ticket-new');
  await button(page, 'Send ticket').click();
  await expect(page.getByText("We'll reply here.")).toBeVisible();

  const staff = await openPage();
  const moderator = await signIn(staff, { isModerator: true, displayName: 'Mona' });
  const [{ id }] = (await moderator.get('/staff/tickets')).body.items;
  await staff.goto(`/staff/tickets/${id}`);
  await expect(staff.getByText('<b>night cream</b>')).toBeVisible();
  await reply(staff, 'Nothing is missing. We will check it today.');
  await expect(staff.getByText('Mona (Support)')).toBeVisible();
  await screenshot(staff, 'ticket-staff-thread');

  await button(page, 'Back').click();
  const unread = button(page, /^My request is still pending.*Answered.*New reply/);
  await expect(unread).toBeVisible();
  await screenshot(page, 'tickets');
  await unread.click();
  await expect(page.getByText('Nothing is missing. We will check it today.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'ticket-thread');

  await reply(page, 'Thank you!');
  await expect(page.getByText("We'll reply here.")).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^My request is still pending.*Open$/)).toBeVisible();
});

test('a moderator finds a ticket in the queue and closes it', async ({ page, api, signIn }) => {
  const shopper = await api.signIn({ displayName: 'Sam' });
  await shopper.post('/tickets', {
    subject: 'Change my region',
    category: 'account',
    message: 'Never mind, found it.',
  });
  await signIn(page, { isModerator: true });
  await page.goto('/staff');
  await page.getByRole('tab', { name: /^Tickets\W+1/ }).click();
  const ticket = button(page, /^Change my region.*Sam.*Open/);
  await expect(ticket).toBeVisible();
  await screenshot(page, 'ticket-queue');

  await ticket.click();
  await button(page, 'Close ticket').click();
  await button(page, 'Yes, close it').click();
  await expect(page.getByText('Only the shopper can reopen it.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('No open tickets')).toBeVisible();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(button(page, /^Change my region.*Closed/)).toBeVisible();
});
