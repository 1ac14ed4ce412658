import { PERSONALITIES, TYPE_CODES, type TypeCode } from '@voicematch/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnProfile } from '../../api/me';
import { radius, space, callPalettes } from '../../constants';
import { InCallTheme, usePalette, useScheme } from '../../hooks/usePalette';
import { useTypeColors } from '../../hooks/useTypeColors';
import { toFilters, useFilters } from '../../stores/filters';
import { Avatar, Text } from '../ui';

const DOT = 44;
/** The smallest circle on which the 16 types don't touch. */
const MIN_SIDE = 276;
const MAX_SIDE = 330;

function TypeDot({
  type,
  reach,
  lit,
}: {
  type: TypeCode;
  reach: number;
  lit: boolean;
}): ReactElement {
  const { ink, ground } = useTypeColors(type);
  const { hairline } = usePalette();
  const angle = ((TYPE_CODES.indexOf(type) + 0.5) / TYPE_CODES.length) * 2 * Math.PI;
  const transform = [
    { translateX: reach * Math.sin(angle) },
    { translateY: -reach * Math.cos(angle) },
    { scale: lit ? 1 : 0.25 },
  ];
  return (
    <View aria-hidden style={[styles.dot, { transform, backgroundColor: lit ? ground : hairline }]}>
      {lit && (
        <Text variant="caption" strong allowFontScaling={false} style={{ color: ink }}>
          {type}
        </Text>
      )}
    </View>
  );
}

/** The member, circled by the types that their filter lets in. Short of room, only the member. */
export function TypeCircle(): ReactElement {
  const { nickname, avatarUrl, type } = useOwnProfile();
  const choices = useFilters();
  const [side, setSide] = useState(0);
  const { types } = toFilters(choices, type);
  const roomy = side >= MIN_SIDE;

  return (
    <View
      style={[styles.card, { backgroundColor: callPalettes[useScheme()].screen }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSide(Math.min(MAX_SIDE, Math.min(layout.width, layout.height) - 2 * space.md))
      }
    >
      <InCallTheme value>
        {roomy &&
          TYPE_CODES.map((other) => (
            <TypeDot
              key={other}
              type={other}
              reach={(side - DOT) / 2}
              lit={choices.typeMode === 'any' || types.includes(other)}
            />
          ))}
        <View style={roomy ? styles.stacked : styles.inline}>
          <Avatar nickname={nickname} url={avatarUrl} size={roomy ? 80 : 48} />
          {type && (
            <View style={styles.words}>
              <Text variant="subtitle" center={roomy} maxFontSizeMultiplier={1.3}>
                You’re {type}
              </Text>
              <Text variant="small" tone="quiet" center={roomy} maxFontSizeMultiplier={1.3}>
                {PERSONALITIES[type].title}
              </Text>
            </View>
          )}
        </View>
      </InCallTheme>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.sheet,
  },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  // Out of the flow, so that the card's height depends on the room left and not on this choice.
  stacked: { position: 'absolute', alignItems: 'center', gap: space.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
});
