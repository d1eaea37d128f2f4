import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryView, Screen } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSelectedElder } from '../../hooks/useSelectedElder';

interface ElderGateProps {
  title: string;
  /** Defaults to the elder that was selected when the screen opened. */
  elderId: string | undefined;
  children: (elderId: string) => ReactElement;
}

export function NoElderState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  return (
    <EmptyState
      illustration="document"
      title={t('family.noElder.title')}
      message={t('family.noElder.message')}
    >
      <Button
        label={t(role === 'elder' ? 'home.onboarding.create' : 'home.addElder')}
        icon="user-plus"
        onPress={() => navigation.navigate('AddElder')}
      />
      <Button
        label={t(role === 'elder' ? 'home.onboarding.claim' : 'home.scanQr')}
        variant="secondary"
        onPress={() => navigation.navigate('ScanLink')}
      />
    </EmptyState>
  );
}

/** Renders a screen about one elder, or a screen that says why there is none. */
export function ElderGate({ title, elderId, children }: ElderGateProps): ReactElement {
  const { elder, query } = useSelectedElder();
  const [initialElderId, setInitialElderId] = useState(elder?.id);
  if (elder && !initialElderId) {
    setInitialElderId(elder.id);
  }
  const shownElderId = elderId ?? initialElderId;

  return shownElderId ? (
    children(shownElderId)
  ) : (
    <Screen title={title} query={query}>
      <QueryView query={query}>{() => <NoElderState />}</QueryView>
    </Screen>
  );
}
