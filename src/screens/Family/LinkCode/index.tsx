import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetFamilyQuery, useIssueLinkCodeMutation } from '../../../api/generated';
import type { Family, LinkCodeKind } from '../../../api/generated';
import {
  Button,
  EmptyState,
  Notice,
  QueryError,
  QueryView,
  Screen,
  Skeleton,
  StatusDisc,
  Text,
} from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../navigation/types';
import { ElderGate } from '../ElderGate';
import { CodeCard } from './CodeCard';

interface InvitationProps {
  elderId: string;
  kind: LinkCodeKind;
}

interface LinkedResultProps {
  name: string;
  onInviteAgain?: () => void;
}

const skeleton = <Skeleton heroHeight={400} cardCount={0} />;

function LinkedResult({ name, onInviteAgain }: LinkedResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('family.code.linked', { name });
  useAnnouncement(title);
  return (
    <>
      <View style={styles.result}>
        <StatusDisc
          icon="check"
          tone="success"
          title={title}
          message={t('family.code.linkedMessage')}
        />
      </View>
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      {onInviteAgain && (
        <Button label={t('family.code.showAnother')} variant="secondary" onPress={onInviteAgain} />
      )}
    </>
  );
}

function CurrentCode({
  elderId,
  kind,
  family,
}: InvitationProps & { family: Family }): ReactElement {
  const { t } = useTranslation();
  const [issueLinkCode, { data: linkCode, error, isLoading }] = useIssueLinkCodeMutation();
  const isManager = family.codeKinds.includes(kind);
  const issueCode = useCallback(
    () => void issueLinkCode({ elderId, body: { kind } }),
    [issueLinkCode, elderId, kind],
  );
  useEffect(() => {
    if (isManager) {
      issueCode();
    }
  }, [isManager, issueCode]);

  const newMember = linkCode && family.members.find(({ linkedAt }) => linkedAt > linkCode.issuedAt);
  if (newMember) {
    return (
      <LinkedResult
        name={newMember.displayName}
        onInviteAgain={isManager ? issueCode : undefined}
      />
    );
  }
  if (!isManager) {
    const name = family.members.find(member => member.isManager)?.displayName;
    return (
      <EmptyState
        illustration="chat"
        title={t('family.code.managerOnly', { name })}
        message={t('family.members.askManager', { name })}
      />
    );
  }
  if (error) {
    return <QueryError query={{ error, isFetching: isLoading, refetch: issueCode }} />;
  }
  if (!linkCode) {
    return skeleton;
  }
  return (
    <>
      <Text align="center">{t(`family.code.instructions.${kind}`)}</Text>
      <CodeCard linkCode={linkCode} onExpire={issueCode} />
      <Notice tone="neutral" icon="lock" message={t('family.code.warning')} />
    </>
  );
}

function Invitation({ elderId, kind, title }: InvitationProps & { title: string }): ReactElement {
  const query = useGetFamilyQuery({ elderId });
  return (
    <Screen title={title} subtitle={query.currentData?.elderName}>
      <QueryView query={query} skeleton={skeleton}>
        {family => <CurrentCode elderId={elderId} kind={kind} family={family} />}
      </QueryView>
    </Screen>
  );
}

export function LinkCodeScreen({ route }: ScreenProps<'LinkCode'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const kind = route.params?.kind === 'claim' ? 'claim' : 'link';
  const title = t(role === 'elder' ? 'home.elder.myQr' : `family.members.invite.${kind}`);
  return (
    <ElderGate title={title} elderId={route.params?.elderId}>
      {elderId => <Invitation elderId={elderId} kind={kind} title={title} />}
    </ElderGate>
  );
}

const styles = StyleSheet.create({ result: { flexGrow: 1, justifyContent: 'center' } });
