import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../constants';
import { Button } from './ui';

/** Floats over the foot of a chat or a thread when something has arrived out of sight. */
export function NewestButton(props: { label: string; onPress: () => void }): ReactElement {
  return <Button compact icon="arrow-down" style={styles.floating} {...props} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    borderRadius: radius.round,
  },
});
