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
  await signIn(staff, { isModerator: true, displayName: 'Mona' });
  await staff.goto('/staff');
  await staff.getByRole('tab', { name: 'Tickets, 1' }).click();
  await expect(button(staff, /^My request is still pending, Open, Sam/)).toBeVisible();
  await screenshot(staff, 'ticket-queue');
  await button(staff, /^My request is still pending/).click();
  await expect(staff.getByText('<b>night cream</b>')).toBeVisible();
  await reply(staff, 'Nothing is missing. We will check it today.');
  await expect(staff.getByText('Mona (Support)')).toBeVisible();
  await screenshot(staff, 'ticket-staff-thread');

  await button(page, 'Back').click();
  const unread = button(page, /^My request is still pending, Answered, New reply/);
  await expect(unread).toBeVisible();
  await screenshot(page, 'tickets');
  await unread.click();
  await expect(page.getByText('Nothing is missing. We will check it today.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'ticket-thread');

  await reply(page, 'Thank you!');
  await expect(page.getByText("We'll reply here.")).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^My request is still pending, Open, Verification/)).toBeVisible();
});
