import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePlan } from '../../api/billing';
import { useMe } from '../../api/me';
import { MenuRow } from '../ui';

/** Profile's way to Premium, for those who have it or can buy it. */
export function PremiumRow(): ReactElement | null {
  const { navigate } = useNavigation();
  const { premium } = useMe();
  const { data: plan } = usePlan();
  if (!premium && plan === null) return null;
  return (
    <MenuRow
      icon="star-outline"
      tone="accent"
      title="Premium"
      hint={premium ? 'Your plan' : 'No ads, unlimited gender filter'}
      onPress={() => navigate('Premium')}
    />
  );
}
