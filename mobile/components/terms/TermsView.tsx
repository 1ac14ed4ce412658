import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ApiError } from '../../api/http';
import { radius, space } from '../../constants';
import type { Agreement } from '../../hooks/useAgreement';
import { usePalette } from '../../hooks/usePalette';
import { PageFrame } from '../../platform/PageFrame';
import { Card, Checkbox, ErrorNotice, Icon, Notice, QueryState, Text } from '../ui';

/** The summary over the full text. */
export function TermsView({ query }: Pick<Agreement, 'query'>): ReactElement {
  const { hairline } = usePalette();
  return (
    <QueryState query={query}>
      {({ summary, html }) => (
        <>
          <Card style={styles.summary}>
            <Text role="heading" aria-level={2} variant="small" strong>
              The terms in short
            </Text>
            {summary.map((line) => (
              <View key={line} style={styles.line}>
                <Icon name="checkmark-circle" size={18} tone="primary" />
                <Text variant="small" style={styles.words}>
                  {line}
                </Text>
              </View>
            ))}
          </Card>
          <View style={[styles.frame, { borderColor: hairline }]}>
            <PageFrame title="Terms of use" html={html} />
          </View>
        </>
      )}
    </QueryState>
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
  const { query, version, changed, setAgreed } = agreement;
  return (
    <>
      {changed ? (
        <Notice tone="accent" message="The terms have just changed. Please read the new text." />
      ) : (
        error?.code !== 'terms_outdated' && <ErrorNotice error={error} />
      )}
      <Checkbox
        label="I agree to the terms of use"
        checked={version !== ''}
        disabled={!query.data}
        onChange={setAgreed}
      />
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
});
