import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { billing } from '../api/billing';
import { request } from '../api/http';
import { useMe } from '../api/me';
import { Button, ConfirmSheet, ErrorNotice, Notice, QueryState, showToast, Text } from './ui';

function CurrentPlan(): ReactElement {
  const until = useQuery({
    queryKey: ['me', 'entitlement'],
    queryFn: () => request('GET /me/entitlement'),
  }).data?.expiresAt;
  const end = until
    ? ` until ${new Date(until).toLocaleDateString(undefined, { dateStyle: 'long' })}`
    : '';
  return (
    <Notice
      tone="success"
      title={`You have Premium${end}`}
      message="A test plan ends by itself. A paid one is managed and cancelled in your app store’s subscriptions."
    />
  );
}

/** Subscribing and restoring, or the plan that the member already has. */
export function PlanActions(): ReactElement {
  const { premium } = useMe();
  const plan = useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan() });
  const [question, setQuestion] = useState<{ answer: (agreed: boolean) => void } | null>(null);
  const purchase = useMutation({
    mutationFn: () =>
      billing.purchase(() =>
        new Promise<boolean>((answer) => setQuestion({ answer })).finally(() => setQuestion(null)),
      ),
    onSuccess: (outcome) =>
      showToast(outcome === 'purchased' ? 'Welcome to Premium' : 'Cancelled. Nothing has changed.'),
  });
  const restore = useMutation({
    mutationFn: () => billing.restore(),
    onSuccess: (found) => showToast(found.premium ? 'Premium restored' : 'No purchase to restore'),
  });
  if (premium) return <CurrentPlan />;

  return (
    <>
      <QueryState query={plan}>
        {(offer) =>
          offer ? (
            <>
              <Text strong center>
                {offer.priceText}
              </Text>
              <Button label="Subscribe" loading={purchase.isPending} onPress={purchase.mutate} />
            </>
          ) : (
            <Notice message="Purchases are unavailable on this server." />
          )
        }
      </QueryState>
      <ErrorNotice error={purchase.error ?? restore.error} />
      <Button
        label="Restore purchases"
        variant="quiet"
        loading={restore.isPending}
        onPress={restore.mutate}
      />
      <ConfirmSheet
        visible={question !== null}
        title="Test purchase"
        message="This gives you 30 days of Premium. Nothing is charged, and it doesn’t renew."
        confirmLabel="Confirm"
        onConfirm={() => question?.answer(true)}
        onClose={() => question?.answer(false)}
      />
    </>
  );
}
