import { createFakeBilling } from '../../dev/testing/billingFixtures';
import { MemoryStorage } from '../../dev/testing/MemoryStorage';
import { loadTestRuntime } from '../../dev/testing/testRuntime';
import { disconnectedBilling } from '../services/billing';
import { purchasePremium, updateEntitlement } from './entitlementStore';

async function loadPremiumRuntime(storage = new MemoryStorage()) {
  const runtime = await loadTestRuntime({ storage });
  await purchasePremium(runtime.entitlement, await createFakeBilling());
  return runtime;
}

test('a purchase survives a restart', async () => {
  const storage = new MemoryStorage();
  await (await loadPremiumRuntime(storage)).database.flush();
  const { entitlement } = await loadTestRuntime({ storage: storage.clone() });
  expect(entitlement.getState()).toMatchObject({ isPremium: true, source: 'store' });
});

test.each(['cancelled', 'pending', 'failed'])('outcome %s grants nothing', async (outcome) => {
  const { entitlement } = await loadTestRuntime();
  const billing = await createFakeBilling({ purchaseOutcome: outcome });
  expect(await purchasePremium(entitlement, billing)).toBe(outcome);
  expect(entitlement.getState().isPremium).toBe(false);
});

test('the release billing reports no store and grants nothing', async () => {
  const { entitlement } = await loadTestRuntime();
  expect(await purchasePremium(entitlement, disconnectedBilling)).toBe('noStore');
  expect(await updateEntitlement(entitlement, disconnectedBilling.restore)).toBe('noStore');
  expect(entitlement.getState().isPremium).toBe(false);
});

test('a failed check keeps the entitlement', async () => {
  const { entitlement } = await loadPremiumRuntime();
  const result = await updateEntitlement(entitlement, () => Promise.reject(new Error('offline')));
  expect(result).toBe('unreachable');
  expect(entitlement.getState().isPremium).toBe(true);
});

test('an answer of notOwned removes the entitlement', async () => {
  const { entitlement } = await loadPremiumRuntime();
  await updateEntitlement(entitlement, async () => 'notOwned');
  expect(entitlement.getState()).toMatchObject({ isPremium: false, source: 'none' });
});

test('a check that started before a purchase does not undo it', async () => {
  const { entitlement } = await loadTestRuntime();
  await updateEntitlement(entitlement, async () => {
    await purchasePremium(entitlement, await createFakeBilling());
    return 'notOwned';
  });
  expect(entitlement.getState().isPremium).toBe(true);
});
