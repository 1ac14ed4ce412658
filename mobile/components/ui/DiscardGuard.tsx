import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

const ABOUT_CHANGES = {
  title: 'Discard your changes?',
  message: 'What you changed here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface Props {
  unsaved: boolean;
  question?: typeof ABOUT_CHANGES;
}

/** Asks before its screen is left while `unsaved` is true. */
export function DiscardGuard({ unsaved, question = ABOUT_CHANGES }: Props): ReactElement {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmSheet
      visible={leaving !== null}
      {...question}
      danger
      onClose={() => setLeaving(null)}
      onConfirm={() => {
        setLeaving(null);
        if (leaving) navigation.dispatch(leaving);
      }}
    />
  );
}
