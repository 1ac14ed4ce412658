import { fireEvent, screen } from '@testing-library/react-native';
import { watchEntitlement } from '../../api/billing';
import { AdBanner } from '../../components/billing/AdBanner';
import { renderScreen } from '../../testing/renderScreen';
import { refusal, someMember, stubServer } from '../../testing/stubServer';
import { Premium } from './Premium';

async function confirmPurchase(refused?: ReturnType<typeof refusal>) {
  let entitlement = { premium: false, expiresAt: null as number | null };
  stubServer({
    'GET /me': () => ({ ...someMember, premium: entitlement.premium }),
    'GET /me/entitlement': () => ({ ...entitlement, testPurchases: true }),
    'POST /me/entitlement/test': () =>
      refused ?? (entitlement = { premium: true, expiresAt: Date.UTC(2031, 5, 15) }),
  });
  await renderScreen(
    <>
      <Premium />
      <AdBanner />
    </>,
  );
  await fireEvent.press(await screen.findByText('Subscribe'));
  await fireEvent.press(await screen.findByText('Confirm'));
}

let stopFollowing: () => void;
beforeEach(() => void (stopFollowing = watchEntitlement()));
afterEach(() => stopFollowing());

test('a purchase shows the plan with its end date, and hides the ad', async () => {
  await confirmPurchase();
  expect(await screen.findByText(/^Until .*2031/)).toBeOnTheScreen();
  expect(screen.queryByText('Ad')).toBeNull();
});

test('a refused purchase counts as cancelled', async () => {
  await confirmPurchase(refusal('forbidden'));
  expect(await screen.findByText(/Purchase cancelled/)).toBeOnTheScreen();
  expect(screen.getByText('Ad')).toBeOnTheScreen();
});

test('a purchase whose outcome is unknown shows the error, and does not claim a cancel', async () => {
  await confirmPurchase(refusal('try_again'));
  expect(await screen.findByText(/Please try again/)).toBeOnTheScreen();
  expect(screen.queryByText(/Purchase cancelled/)).toBeNull();
});
