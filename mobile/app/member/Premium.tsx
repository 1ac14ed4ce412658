import { FREE_GENDER_SEARCHES } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoreAction, useSubscription, type Subscription } from '../../api/billing';
import { useConnection } from '../../api/connection';
import { TestCheckout } from '../../components/billing/TestCheckout';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  IconDisc,
  Notice,
  QueryState,
  Screen,
  Text,
} from '../../components/ui';
import { space } from '../../constants';
import { useGenderLimitNotice } from '../../hooks/useGenderLimitNotice';
import { formatDateTime } from '../../utils/calendar';

const benefits = [
  {
    icon: 'infinite',
    title: 'Unlimited gender filter',
    text: `Free members get ${FREE_GENDER_SEARCHES} gender searches a day.`,
  },
  { icon: 'eye-off', title: 'No ads', text: 'No banner above the tabs.' },
] as const;

/** A purchase needs no message: the screen turns into the current plan. */
const outcomes = {
  purchased: null,
  restored: 'Your plan is restored.',
  none: 'This account has no plan to restore.',
  cancelled: 'Purchase cancelled. Nothing has changed.',
};

function Offer({ premium, expiresAt, plan }: Subscription): ReactElement {
  if (!premium && !plan) {
    return (
      <EmptyState
        icon="star-outline"
        title="Premium isn’t on sale"
        message="Matching, calls, the board and chat are all free."
      />
    );
  }
  const ending = expiresAt === null ? 'No end date' : `Until ${formatDateTime(expiresAt)}`;
  const subtitle = premium ? ending : plan?.priceText;
  return (
    <>
      <View style={styles.hero}>
        <IconDisc
          name={premium ? 'checkmark' : 'star'}
          size={88}
          tone={premium ? 'success' : 'accent'}
        />
        <Text role="heading" aria-level={2} aria-live="polite" variant="title" center>
          {premium ? 'You have Premium' : 'Talk without limits'}
        </Text>
        {subtitle && (
          <Text variant={premium ? 'body' : 'subtitle'} tone={premium ? 'quiet' : 'accent'} center>
            {subtitle}
          </Text>
        )}
      </View>
      {benefits.map(({ icon, title, text }) => (
        <Card key={title} style={styles.benefit}>
          <IconDisc name={icon} size={40} />
          <View style={styles.words}>
            <Text strong>{title}</Text>
            <Text variant="small" tone="quiet">
              {text}
            </Text>
          </View>
        </Card>
      ))}
      {plan && (
        <Text variant="small" tone="quiet" center>
          {plan.terms}
        </Text>
      )}
    </>
  );
}

function StoreButtons({ premium }: Subscription): ReactElement {
  const store = useStoreAction();
  const online = useConnection((state) => state.online);
  const message = store.data && outcomes[store.data];
  const buttonFor = (action: 'purchase' | 'restore') => ({
    loading: store.isPending && store.variables === action,
    disabled: !online || store.isPending,
    onPress: () => store.mutate(action),
  });
  return (
    <>
      <ErrorNotice error={store.error} />
      {message && <Notice message={message} />}
      {!premium && <Button label="Subscribe" {...buttonFor('purchase')} />}
      <Button label="Restore purchases" variant="quiet" {...buttonFor('restore')} />
    </>
  );
}

export function Premium(): ReactElement {
  const subscription = useSubscription();
  const limitNotice = useGenderLimitNotice();
  return (
    <Screen footer={subscription.data?.plan && <StoreButtons {...subscription.data} />}>
      {limitNotice && <Notice tone="accent" message={limitNotice} />}
      <QueryState query={subscription}>{(data) => <Offer {...data} />}</QueryState>
      <TestCheckout />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
