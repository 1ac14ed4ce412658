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

/** The terms and their box. It scrolls with the text, so it can't be reached with that out of sight. */
export function TermsView({ agreement, Intro = TermsSummary }: Props): ReactElement {
  return (
    <>
      <QueryState query={agreement.query}>
        {(terms) => (
          <>
            <Intro terms={terms} />
            <FullText key={terms.version} terms={terms} onShown={agreement.setShownVersion} />
          </>
        )}
      </QueryState>
      <AgreeBox agreement={agreement} />
    </>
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

function AgreeBox({ agreement }: { agreement: Agreement }): ReactElement {
  const { query, shown, version, setAgreed } = agreement;
  const { navigate } = useNavigation();
  return (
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
  );
}

/** Stands above Continue: what went wrong at the last try, or else where the box is. */
export function AgreementStatus({
  agreement: { changed, version },
  error,
}: {
  agreement: Agreement;
  error: ApiError | null;
}): ReactElement {
  if (changed)
    return (
      <Notice tone="accent" message="The terms have just changed. Please read the new text." />
    );
  if (error && error.code !== 'terms_outdated') return <ErrorNotice error={error} />;
  return (
    <Text variant="caption" tone="quiet" center>
      {version
        ? 'We keep a record of what you agree to.'
        : 'Tick the box under the terms to agree.'}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  frame: {
    flexGrow: 1,
    minHeight: 180,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  agree: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -space.md,
    marginVertical: -space.md,
  },
});
