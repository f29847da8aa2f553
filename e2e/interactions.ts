import { AxeBuilder } from '@axe-core/playwright';
import { PASSWORD } from '../server/test/factories/users';

/** The staff's button for each move from Received to Ready, and the owner's headline after it. */
export const STAGE_MOVES = [
  { buttonName: 'Move to inspection', expectedHeadline: 'Your Civic is being inspected' },
  { buttonName: 'Move to in progress', expectedHeadline: 'Your Civic is being repaired' },
  { buttonName: 'Move to quality check', expectedHeadline: 'Your Civic is nearly ready' },
  { buttonName: 'Move to ready', expectedHeadline: 'Your Civic is ready' },
];

/** Waits until the button is idle, because a busy button ignores taps. */
export function pressButton(page, name) {
  const idleElements = page.locator(':not([aria-busy="true"])');
  return page.getByRole('button', { name, exact: true }).and(idleElements).click();
}

export async function fillFields(page, textByLabel) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function signIn(page, { user }) {
  await page.goto('/sign-in');
  await fillFields(page, { Email: user.email, Password: PASSWORD });
  await pressButton(page, 'Sign in');
  await page.getByRole('button', { name: 'Profile' }).waitFor();
}

export async function listSeriousViolations(page) {
  // The app has no frames, so the legacy mode gives the same result without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
}
