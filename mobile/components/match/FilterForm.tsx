import { FREE_GENDER_SEARCHES, MAX_TYPE_FILTERS, PERSONALITIES } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../api/me';
import { space } from '../../constants';
import { useFilters } from '../../stores/filters';
import { genderOptions } from '../../utils/gender';
import { Badge, Choices, Text } from '../ui';
import { TypeGrid } from './TypeGrid';

const typeModes = [
  { value: 'any', label: 'Any type' },
  { value: 'same', label: 'Same as mine' },
  { value: 'chosen', label: 'Choose' },
] as const;

const genders = [{ value: null, label: 'Anyone' }, ...genderOptions];

export function FilterForm(): ReactElement {
  const { typeMode, chosen, gender } = useFilters();
  const { genderSearchesLeft } = useMe();
  return (
    <>
      <View style={styles.group}>
        <Text strong>Personality type</Text>
        <Choices
          label="Personality type"
          options={typeModes}
          value={typeMode}
          onChange={(mode) => useFilters.setState({ typeMode: mode })}
        />
        {typeMode === 'chosen' && (
          <>
            <TypeGrid chosen={chosen} />
            <Text variant="small" tone="quiet">
              {chosen.map((type) => PERSONALITIES[type].title).join(' · ') ||
                `Pick up to ${MAX_TYPE_FILTERS} types.`}
            </Text>
          </>
        )}
      </View>
      <View style={styles.group}>
        <View style={styles.labelRow}>
          <Text strong>Gender</Text>
          {genderSearchesLeft !== null && (
            <Badge label={`${genderSearchesLeft} of ${FREE_GENDER_SEARCHES} left today`} />
          )}
        </View>
        <Choices
          label="Gender"
          options={genders}
          value={gender}
          onChange={(choice) => useFilters.setState({ gender: choice })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
