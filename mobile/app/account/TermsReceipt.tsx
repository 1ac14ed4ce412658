import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { absoluteUrl } from '../../api/absoluteUrl';
import { useMe } from '../../api/me';
import { useAcceptances, useTerms } from '../../api/terms';
import { LabelledValue } from '../../components/LabelledValue';
import { MenuSection } from '../../components/profile/MenuSection';
import { Card, MenuRow, Notice, QueryState, Screen } from '../../components/ui';
import { formatDateTime } from '../../utils/calendar';

const open = (path: string) => (): void => void Linking.openURL(absoluteUrl(path));

export function TermsReceipt(): ReactElement {
  const { navigate } = useNavigation();
  const { termsCurrent } = useMe().user;
  const acceptances = useAcceptances();
  const operator = useTerms().data?.operator;
  return (
    <Screen>
      {!termsCurrent && (
        <Notice
          tone="accent"
          message="The terms have changed since you last agreed."
          action={{ label: 'Read the new terms', onPress: () => navigate('NewTerms') }}
        />
      )}
      <MenuSection title="What you agreed to">
        <QueryState query={acceptances}>
          {({ items }) =>
            items.map(({ version, acceptedAt }, index) => (
              <MenuRow
                key={acceptedAt}
                icon="document-text-outline"
                title={`Accepted ${formatDateTime(acceptedAt)}`}
                hint={index === 0 && termsCurrent ? 'The terms in force now' : 'Earlier terms'}
                onPress={() => navigate('TermsText', { version })}
              />
            ))
          }
        </QueryState>
      </MenuSection>
      <MenuSection title="How we look after you">
        <MenuRow
          icon="lock-closed-outline"
          title="Privacy notice"
          onPress={open('/legal/privacy')}
        />
        <MenuRow
          icon="shield-checkmark-outline"
          title="Child safety standards"
          onPress={open('/legal/child-safety')}
        />
      </MenuSection>
      {operator && (
        <Card>
          <LabelledValue name="Voice Match is run by" value={operator.name} />
          <LabelledValue name="Contact" value={operator.contact} />
        </Card>
      )}
    </Screen>
  );
}
