import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants';
import { chooseAvatar } from '../../platform/photo';
import { Avatar, Button, FieldError, Text } from '../ui';

interface Props {
  nickname: string;
  url: string | null;
  onChange: (avatar: string | null) => void;
}

export function AvatarPicker({ nickname, url, onChange }: Props): ReactElement {
  const [problem, setProblem] = useState<string>();

  async function choose(): Promise<void> {
    setProblem(undefined);
    try {
      const avatar = await chooseAvatar();
      if (avatar) onChange(avatar);
    } catch (error) {
      setProblem((error as Error).message);
    }
  }

  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <Avatar nickname={nickname} url={url} size={80} />
        <View style={styles.side}>
          <View style={styles.buttons}>
            <Button
              compact
              variant="secondary"
              label={url ? 'Change photo' : 'Add a photo'}
              onPress={choose}
            />
            {url && (
              <Button
                compact
                variant="quiet"
                label="Remove"
                aria-label="Remove photo"
                onPress={() => onChange(null)}
              />
            )}
          </View>
          <Text variant="caption" tone="quiet">
            Optional, and it needn’t be your face.
          </Text>
        </View>
      </View>
      <FieldError message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  side: { flex: 1, gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
});
