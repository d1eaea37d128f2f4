import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnlinkRelativeMutation, type FamilyMember } from '../../../api/generated';
import {
  Avatar,
  Button,
  CallButton,
  Card,
  ConfirmDialog,
  Pill,
  Row,
  Text,
  useToast,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useTheme } from '../../../theme';
import { formatPhone } from '../../../utils/text';

interface MemberCardProps {
  elderId: string;
  elderName: string;
  member: FamilyMember;
  /** Called after the user has ended their own link. */
  onLeave?: () => void;
}

function UnlinkButton({ elderId, elderName, member, onLeave }: MemberCardProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unlinkRelative, { isLoading, error, reset }] = useUnlinkRelativeMutation();
  const action = member.isSelf ? 'unlink' : 'remove';
  const names = { name: member.displayName, elderName };

  function closeDialog(): void {
    setIsConfirming(false);
    reset();
  }

  async function confirmUnlink(): Promise<void> {
    const result = await unlinkRelative({ elderId, userId: member.userId });
    if (result.error) {
      return;
    }
    setIsConfirming(false);
    toast.showSuccess(t(`family.members.${action}.done`, names));
    if (member.isSelf) {
      onLeave?.();
    }
  }

  return (
    <>
      <Button
        label={t(`family.members.${action}.label`)}
        accessibilityLabel={t(`family.members.${action}.accessibilityLabel`, names)}
        variant="dangerText"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="user-x"
        title={t(`family.members.${action}.title`, names)}
        message={t(`family.members.${action}.message`, names)}
        confirmLabel={t(`family.members.${action}.label`)}
        cancelLabel={t('family.members.keep')}
        isDestructive
        isLoading={isLoading}
        requiresConnection
        error={error}
        onConfirm={confirmUnlink}
        onCancel={closeDialog}
      />
    </>
  );
}

export function MemberCard(props: MemberCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { isStacked } = useTheme();
  const { displayName: name, phone, role, isSelf, isManager, linkedAt, canUnlink } = props.member;

  return (
    <Card>
      <Row>
        {!isStacked && <Avatar name={name} />}
        <View style={styles.details}>
          <Text weight="semibold">{isSelf ? t('family.members.self', { name }) : name}</Text>
          <Text variant="caption" color="secondary">
            {formatPhone(phone)}
          </Text>
          <Text variant="caption" color="secondary" maxScale={1.5}>
            {t('family.members.linkedOn', { date: formatDate(linkedAt) })}
          </Text>
        </View>
        {!isSelf && <CallButton name={name} phone={phone} variant="tinted" />}
      </Row>
      <Row gap="sm" isWrapping>
        <Pill label={t(`codes.role.${role}`)} tone={role === 'elder' ? 'orange' : 'primary'} />
        {isManager && <Pill label={t('family.members.manager')} icon="key" tone="teal" />}
        {canUnlink && (
          <View style={styles.unlink}>
            <UnlinkButton {...props} />
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
  unlink: { marginLeft: 'auto', marginVertical: -8, marginRight: -8 },
});
