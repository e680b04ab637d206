import { ok, type Account } from '../../backend/test/harness';

/**
 * Stubs a purchase window: moves the user's birthday until Today shows finance green in the coming week.
 * Returns that week's colours.
 */
export async function arrangePurchaseWindow(account: Account & { self: { id: string } }): Promise<string[]> {
  const profile = `/profiles/${account.self.id}`;
  for (let year = 1960; year < 2000; year++) {
    await ok(account.patch(profile, { birthDate: `${year}-05-17` }));
    const { spheres } = await ok(account.get(`${profile}/outlook`));
    const { week } = spheres.find(({ key }) => key === 'finance');
    if (week.includes('green')) return week;
  }
  throw new Error('None of 40 charts has a green day for finance this week.');
}
