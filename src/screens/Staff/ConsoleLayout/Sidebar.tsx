import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGetQueueCountsQuery, type QueueCounts } from '../../../api/generated';
import { Avatar, Row, Stack, Text, type IconName } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useSignOut } from '../../../hooks/useSignOut';
import type { StaffScreenName } from '../../../navigation/staffRoutes/types';
import { colors, spacing } from '../../../theme';
import { LanguageToggle } from '../../Auth/LanguageToggle';
import { SidebarItem } from './SidebarItem';

type SidebarPage = Exclude<StaffScreenName, 'HospitalImport'>;

const PAGES: { name: SidebarPage; icon: IconName; queue?: keyof QueueCounts }[] = [
  { name: 'Attention', icon: 'alert-circle', queue: 'attention' },
  { name: 'Slips', icon: 'file-text', queue: 'slips' },
  { name: 'Bookings', icon: 'calendar' },
  { name: 'Carers', icon: 'user-check', queue: 'carers' },
  { name: 'Refunds', icon: 'rotate-ccw', queue: 'refunds' },
  { name: 'Hospitals', icon: 'map-pin' },
  { name: 'PaymentExport', icon: 'download' },
  { name: 'AuditLog', icon: 'list' },
];

interface SidebarProps {
  currentPage: string | undefined;
  onOpenPage: (name: StaffScreenName) => void;
}

export function Sidebar({ currentPage, onOpenPage }: SidebarProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { signOut } = useSignOut();
  const { currentData: counts } = useGetQueueCountsQuery();

  return (
    <View role="navigation" style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="title" color="inverse" style={styles.brand}>
          {t('common.appName')}{' '}
          <Text variant="caption" color="inverse">
            {t('staff.sidebar.staff')}
          </Text>
        </Text>
        <Stack gap="xs" style={styles.pages}>
          {PAGES.map(({ name, icon, queue }) => (
            <SidebarItem
              key={name}

              icon={icon}
              label={t(`staff.sidebar.pages.${name}`)}
              count={queue && counts?.[queue]}
              isCurrent={name === (currentPage === 'HospitalImport' ? 'Hospitals' : currentPage)}
              onPress={() => onOpenPage(name)}
            />
          ))}
        </Stack>
        <Stack gap="sm" style={styles.account}>
          <Row style={styles.user}>
            <Avatar name={user.displayName} size={36} tone="primary" />
            <Text weight="semibold" color="inverse" numberOfLines={1}>
              {user.displayName}
            </Text>
          </Row>
          <LanguageToggle />
          <SidebarItem icon="log-out" label={t('staff.sidebar.signOut')} onPress={signOut} />
        </Stack>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 252, backgroundColor: colors.primary },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.md, paddingTop: spacing.screen },
  brand: { paddingHorizontal: spacing.md },
  pages: { flexGrow: 1 },
  account: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.heroTrack },
  user: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
