import { ADULT_AGE } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardUsername } from '../../api/account';
import { useMe } from '../../api/me';
import { useRegister } from '../../api/registration';
import { HoldNotice } from '../../components/account/HoldNotice';
import { StepHeader } from '../../components/StepHeader';
import { ConfirmBirthDate } from '../../components/terms/ConfirmBirthDate';
import { DateField } from '../../components/terms/DateField';
import { AgreementStatus, TermsView } from '../../components/terms/TermsView';
import { Button, ErrorNotice, FieldError, Screen, Sheet, Text } from '../../components/ui';
import { space } from '../../constants';
import { useAgreement } from '../../hooks/useAgreement';
import { useHeldUntil } from '../../hooks/useHeldUntil';
import { formatDate, readBirthDate } from '../../utils/calendar';

/** Below this age, a date is more likely an adult's slip, such as this year, than a child's truth. */
const LIKELY_SLIP_AGE = 10;

export function AgeAndTerms(): ReactElement {
  const { username } = useMe().user;
  const held = useHeldUntil() !== null;
  const agreement = useAgreement();
  const register = useRegister();
  const discard = useDiscardUsername();
  const [birthDate, setBirthDate] = useState('');
  const [confirming, setConfirming] = useState(false);
  const { age, fault } = readBirthDate(birthDate);
  // Someone who is too young is never asked to agree to anything.
  const ready = age !== undefined && (age < ADULT_AGE || (agreement.version !== '' && !held));

  function send(): void {
    setConfirming(false);
    register.mutate({ birthDate, termsVersion: agreement.version });
  }

  return (
    <Screen
      header={<StepHeader step={1} />}
      footer={
        <>
          <AgreementStatus agreement={agreement} error={register.error} />
          <Button
            label="Continue"
            disabled={!ready}
            loading={register.isPending}
            onPress={() =>
              age !== undefined && age < LIKELY_SLIP_AGE ? setConfirming(true) : send()
            }
          />
        </>
      }
    >
      <View>
        <Text role="heading" variant="title">
          Age & terms
        </Text>
        <View style={styles.account}>
          <Text tone="quiet" style={styles.name}>
            New account: <Text strong>{username}</Text>
          </Text>
          <Button
            compact
            variant="quiet"
            label="Wrong name?"
            loading={discard.isPending}
            onPress={() => discard.mutate()}
          />
        </View>
        <ErrorNotice error={discard.error} />
      </View>
      <HoldNotice />
      <View style={styles.date}>
        <DateField label="Date of birth" value={birthDate} onChange={setBirthDate} />
        <FieldError message={fault} />
        {!fault && (
          <Text variant="small" tone={age === undefined ? 'quiet' : 'text'} aria-live="polite">
            {age === undefined
              ? 'Other members never see this.'
              : `${formatDate(birthDate)}. You are ${age}. This can’t be changed later.`}
          </Text>
        )}
      </View>
      <TermsView agreement={agreement} />
      <Sheet
        visible={confirming}
        title="Is that the right year?"
        onClose={() => setConfirming(false)}
      >
        <ConfirmBirthDate
          birthDate={birthDate}
          onChange={() => setConfirming(false)}
          onConfirm={send}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
    marginBottom: -space.sm,
  },
  name: { flex: 1 },
  date: { gap: 6 },
});
