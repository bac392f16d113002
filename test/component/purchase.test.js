import { screen } from '@testing-library/react-native';

import { createLocalBilling } from '../../dev/standIns/createLocalBilling';
import { advanceTime, pressButton, renderApp } from './renderApp';

const STORE_UNAVAILABLE = 'Store unavailable, try later';

async function startSlowPurchase() {
  const billing = createLocalBilling();
  await renderApp('paywall', { billing });
  billing.setAnswer('slow');
  await pressButton('Buy premium');
}

test.each(['Buy premium', 'Restore purchase'])(
  'with no store, "%s" says it is unavailable',
  async (label) => {
    await renderApp('paywall');
    await pressButton(label);
    expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
  },
);

test('the spinner runs until 15 seconds have passed', async () => {
  await startSlowPurchase();
  await advanceTime(13900);
  expect(screen.getByRole('button', { name: 'Buy premium' })).toBeBusy();

  await advanceTime(200);
  expect(screen.getByRole('button', { name: 'Buy premium' })).not.toBeBusy();
  expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
});

test('a purchase that succeeds after the timeout still unlocks', async () => {
  await startSlowPurchase();
  await advanceTime(20000);
  expect(screen.getByText('You have premium')).toBeOnTheScreen();
});

test('a purchase that completed while the app was closed unlocks at launch', async () => {
  await renderApp('paywall', { billing: createLocalBilling({ isOwned: true }) });
  expect(screen.getByText('You have premium')).toBeOnTheScreen();
});
