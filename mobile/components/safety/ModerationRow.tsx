import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOpenReportCount } from '../../api/moderation';
import { countOf } from '../../utils/countOf';
import { MenuRow } from '../ui';

/** A moderator's way from Profile to the queue. */
export function ModerationRow(): ReactElement {
  const { navigate } = useNavigation();
  const open = useOpenReportCount();
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      tone={open > 0 ? 'accent' : undefined}
      title="Moderation"
      hint={open > 0 ? `${countOf(open, 'report')} waiting` : 'Reports and appeals'}
      onPress={() => navigate('Reports')}
    />
  );
}
