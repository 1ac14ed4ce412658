import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ApiError } from '../../api/http';
import type { Terms } from '../../api/terms';
import { radius, space } from '../../constants';
import type { Agreement } from '../../hooks/useAgreement';
import { usePalette } from '../../hooks/usePalette';
import { PageFrame } from '../../platform/PageFrame';
import { Button, Card, Checkbox, ErrorNotice, Icon, Notice, QueryState, Text } from '../ui';

interface Props {
  agreement: Agreement;
  /** What stands above the full text. */
  Intro?: (props: { terms: Terms }) => ReactElement;
}

export function TermsView({ agreement, Intro = TermsSummary }: Props): ReactElement {
  return (
    <QueryState query={agreement.query}>
      {(terms) => (
        <>
          <Intro terms={terms} />
          <FullText key={terms.version} terms={terms} onShown={agreement.setShownVersion} />
        </>
      )}
    </QueryState>
  );
}

function TermsSummary({ terms }: { terms: Terms }): ReactElement {
  return (
    <Card style={styles.summary}>
      <Text role="heading" aria-level={2} variant="small" strong>
        The terms in short
      </Text>
      {terms.summary.map((line) => (
        <View key={line} style={styles.line}>
          <Icon name="checkmark-circle" size={18} tone="primary" />
          <Text variant="small" style={styles.words}>
            {line}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function FullText({
  terms: { version, html },
  onShown,
}: {
  terms: Terms;
  onShown: Agreement['setShownVersion'];
}): ReactElement {
  const { hairline } = usePalette();
  useEffect(() => () => onShown(''), [onShown]);
  return (
    <View style={[styles.frame, { borderColor: hairline }]}>
      <PageFrame
        title="Terms of use"
        html={html}
        onShownChange={(shown) => onShown(shown ? version : '')}
      />
    </View>
  );
}

/** The box, and what went wrong at the last try. It can't be ticked until the terms are shown. */
export function AgreeBox({
  agreement,
  error,
}: {
  agreement: Agreement;
  error: ApiError | null;
}): ReactElement {
  const { query, shown, version, changed, setAgreed } = agreement;
  const { navigate } = useNavigation();
  return (
    <>
      {changed ? (
        <Notice tone="accent" message="The terms have just changed. Please read the new text." />
      ) : (
        error?.code !== 'terms_outdated' && <ErrorNotice error={error} />
      )}
      <View style={styles.agree}>
        <View style={styles.words}>
          <Checkbox
            label="I agree to the terms of use"
            checked={version !== ''}
            disabled={!shown}
            onChange={setAgreed}
          />
        </View>
        <Button
          compact
          variant="quiet"
          icon="expand-outline"
          label="Read"
          aria-label="Read the terms full screen"
          disabled={!query.data}
          onPress={() => query.data && navigate('TermsText', { version: query.data.version })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  frame: {
    flexGrow: 1,
    minHeight: 220,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  agree: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
});
