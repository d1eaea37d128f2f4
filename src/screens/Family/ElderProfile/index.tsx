import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetElderQuery, type Elder } from '../../../api/generated';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  ListGroup,
  ListRow,
  Pill,
  QueryView,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { calculateAge } from '../../../utils/thaiTime';
import { HealthPrivacyGroup } from '../../Privacy/HealthPrivacyGroup';
import type { Section } from '../ElderForm/formValues';
import { ElderGate } from '../ElderGate';
import { HealthSummary } from '../HealthSummary';
import { DeleteProfileButton } from './DeleteProfileButton';

interface SectionProps {
  elderId: string;
  section: Section;
}

function EditButton({ elderId, section }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="edit-2"
      variant="tinted"
      label={t('family.profile.editSection', { section: t(`family.sections.${section}`) })}
      onPress={() => navigation.navigate('EditElder', { elderId, section })}
    />
  );
}

function SectionTitle({ elderId, section }: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Text variant="section" role="heading" style={styles.fill}>
        {t(`family.sections.${section}`)}
      </Text>
      <EditButton elderId={elderId} section={section} />
    </Row>
  );
}

function ProfileDetails({ elder }: { elder: Elder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow, hasSideColumn } = useTheme();
  const { today, formatDate } = useFormat();
  const elderId = elder.id;

  return (
    <>
      <Card>
        {!hasSideColumn && <SectionTitle elderId={elderId} section="about" />}
        <Row>
          {!isNarrow && <Avatar name={elder.name} size={60} />}
          <View style={styles.fill}>
            <Text variant="header" role="heading" color="primary" maxScale={1.5}>
              {elder.name}
            </Text>
            <Text variant="caption" color="secondary">
              {joinDetails(
                t('family.profile.age', { age: calculateAge(elder.birthDate, today) }),
                t(`codes.sex.${elder.sex}`),
              )}
            </Text>
            <Text variant="caption" color="secondary">
              {t('family.profile.born', { date: formatDate(elder.birthDate) })}
            </Text>
          </View>
          {hasSideColumn && <EditButton elderId={elderId} section="about" />}
        </Row>
      </Card>
      <Card>
        <SectionTitle elderId={elderId} section="health" />
        <HealthSummary health={elder.health} />
        {!elder.health && (
          <Button
            label={t('family.profile.addHealth')}
            icon="plus"
            size="compact"
            onPress={() => navigation.navigate('EditElder', { elderId, section: 'health' })}
          />
        )}
      </Card>
      <Card>
        <SectionTitle elderId={elderId} section="address" />
        <Text>{`${elder.address}\n${t(`codes.province.${elder.province}`)}`}</Text>
        <Pill
          icon="map-pin"
          tone={elder.pin ? 'success' : 'neutral'}
          label={t(elder.pin ? 'family.profile.pinned' : 'family.profile.notPinned')}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon="users"
          tone="teal"
          title={t('family.members.title')}
          onPress={() => navigation.navigate('Family', { elderId })}
        />
        <ListRow
          icon="phone-call"
          tone="danger"
          title={t('family.profile.emergencyCard')}
          onPress={() => navigation.navigate('EmergencyCard', { elderId })}
        />
      </ListGroup>
      <HealthPrivacyGroup title={t('privacy.title')} elder={elder} />
      <Text variant="caption" color="secondary" align="center">
        {t('family.profile.updated', {
          name: elder.updatedByName || t('family.deletedAccount'),
          date: formatDate(elder.updatedAt),
        })}
      </Text>
      {elder.canManage && <DeleteProfileButton elder={elder} />}
    </>
  );
}

function Profile({ elderId }: { elderId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useGetElderQuery({ elderId });
  return (
    <Screen title={t('family.profile.title')} query={query}>
      <QueryView query={query}>{elder => <ProfileDetails elder={elder} />}</QueryView>
    </Screen>
  );
}

export function ElderProfileScreen({ route }: ScreenProps<'ElderProfile'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ElderGate title={t('family.profile.title')} elderId={route.params?.elderId}>
      {elderId => <Profile elderId={elderId} />}
    </ElderGate>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
