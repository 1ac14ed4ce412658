import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before its screen is left while `unsaved` is true. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmSheet
      visible={leaving !== null}
      title="Discard your changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onClose={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
