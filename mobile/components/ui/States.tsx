import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { usePalette } from '../../hooks/usePalette';
import { Button } from './Button';
import { Card } from './Card';
import { IconDisc, type IconName, type TintedTone } from './Icon';
import { Text } from './Text';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={styles.middle}>
      <ActivityIndicator aria-label={label} size="large" color={usePalette().primary} />
    </View>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  tone?: TintedTone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.middle}>
      <IconDisc name={icon} tone={tone} />
      <Text role="heading" variant="heading" center style={styles.apart}>
        {title}
      </Text>
      <Text tone="quiet" center>
        {message}
      </Text>
      {action && <Button variant="secondary" style={styles.apart} {...action} />}
    </View>
  );
}

/** The retry card. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  return (
    <View style={styles.middle}>
      <Card style={styles.card}>
        <IconDisc name="cloud-offline-outline" size={56} tone="accent" />
        <Text role="heading" variant="subtitle" center>
          That didn’t load
        </Text>
        <Text role="alert" tone="quiet" center>
          {error.message}
        </Text>
        <Button label="Try again" icon="refresh" onPress={onRetry} style={styles.apart} />
      </Card>
    </View>
  );
}

interface QueryStateProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, cached or fresh; until there is some, a spinner or the retry card. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    gap: space.sm,
  },
  card: { alignSelf: 'stretch', alignItems: 'center', padding: space.xl },
  apart: { marginTop: space.sm },
});
