import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dose } from '../../../api/generated';
import { Button, Card, ErrorNotice, IconTile, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useServerNow } from '../../../hooks/useServerNow';
import { useOpenTarget } from '../../../navigation/useOpenTarget';
import { useTheme } from '../../../theme';
import { toThaiDate } from '../../../utils/thaiTime';
import type { DayDosesProps } from './DayDoseList';
import { getDoseId, isDoseDue, isDosePending, isDoseTaken } from './doses';
import { PackThumbnail } from './PackPhoto';
import { useDoseActions } from './useDoseActions';
import { useDoseRefresh } from './useDoseRefresh';
import { useMedicationText } from './useMedicationText';

const TILE_SIZE = 56;

interface HeadingProps {
  tile: ReactNode;
  title: string;
  children?: ReactNode;
}

interface DoseGroupProps {
  elderId: string;
  doses: Dose[];
}

interface PendingCardProps extends DoseGroupProps {
  firstDose: Dose;
  presentCarerName: string | null;
}

function Heading({ tile, title, children }: HeadingProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <Row>
      {!isStacked && tile}
      <View style={styles.text}>
        <Text variant="section">{title}</Text>
        {children}
      </View>
    </Row>
  );
}

function PendingCard({
  elderId,
  doses,
  firstDose,
  presentCarerName,
}: PendingCardProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { isStacked } = useTheme();
  const { describeAmount, describeDoseTime } = useMedicationText();
  const { confirmDoses, runningAction, error } = useDoseActions(elderId);
  const isDue = isDoseDue(firstDose, useServerNow());
  const time = describeDoseTime(firstDose, today);

  return (
    <Card>
      <Text variant="section" role="heading">
        {t(isDue ? 'medication.elder.due' : 'medication.elder.next', { time })}
      </Text>
      {doses.map(dose => (
        <Row key={getDoseId(dose)} accessible>
          {(dose.photoFileId || !isStacked) && (
            <PackThumbnail fileId={dose.photoFileId} size={TILE_SIZE} />
          )}
          <View style={styles.text}>
            <Text weight="medium">{dose.name}</Text>
            <Text variant="caption">{describeAmount(dose)}</Text>
          </View>
        </Row>
      ))}
      <ErrorNotice error={error} />
      {firstDose.canConfirm && (
        <Button
          label={t(doses.length > 1 ? 'medication.elder.confirmAll' : 'medication.elder.confirm')}
          icon="check"
          variant="success"
          requiresConnection
          isLoading={runningAction !== null}
          onPress={() => confirmDoses(doses, 'taken')}
        />
      )}
      {presentCarerName ? (
        <Text variant="caption">
          {t('medication.dose.carerPresent', { name: presentCarerName })}
        </Text>
      ) : null}
    </Card>
  );
}

function ConfirmedCard({ elderId, doses }: DoseGroupProps): ReactElement {
  const { t } = useTranslation();
  const { undoDoses, runningAction, error } = useDoseActions(elderId);
  return (
    <Card>
      <Heading
        tile={<IconTile icon="check" tone="success" size={TILE_SIZE} />}
        title={t('medication.elder.confirmed')}
      >
        <Text variant="caption">{doses.map(dose => dose.name).join(', ')}</Text>
      </Heading>
      <ErrorNotice error={error} />
      <Button
        label={t('medication.elder.undo')}
        icon="rotate-ccw"
        variant="neutral"
        requiresConnection
        isLoading={runningAction !== null}
        onPress={() => undoDoses(doses)}
      />
    </Card>
  );
}

function DaySummaryCard({ doses }: Pick<DoseGroupProps, 'doses'>): ReactElement {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const count = doses.filter(dose => !isDoseTaken(dose)).length;
  const finishedKey = doses.length > 0 ? 'medication.elder.allTaken' : 'medication.today.empty';
  return (
    <Card onPress={() => openTarget({ screen: 'medication' })}>
      {count > 0 ? (
        <Heading
          tile={<IconTile icon="alert-circle" tone="warning" size={TILE_SIZE} />}
          title={t('medication.elder.someMissed', { count })}
        />
      ) : (
        <Heading
          tile={<IconTile icon="check" tone="success" size={TILE_SIZE} />}
          title={t(finishedKey)}
        />
      )}
    </Card>
  );
}

/** Selects the doses of the latest confirmation that can still be undone. */
function selectUndoableDoses(doses: Dose[]): Dose[] {
  const undoableDoses = doses.filter(dose => dose.canUndo);
  const latestTime = undoableDoses
    .map(dose => dose.log?.confirmedAt)
    .sort()
    .at(-1);
  return undoableDoses.filter(dose => dose.log?.confirmedAt === latestTime);
}

/** The elder's next dose time, with one button for all of its medicines. */
export function ElderDoseCard({ elderId, dayDoses }: DayDosesProps): ReactElement {
  const { t } = useTranslation();
  const now = useServerNow();
  const { date, doses, presentCarerName, refreshAt } = dayDoses;
  useDoseRefresh(refreshAt);

  const pendingDoses = doses.filter(dose => isDosePending(dose, now));
  const undoableDoses = selectUndoableDoses(doses);
  const hasUndo = undoableDoses.length > 0;
  // Just after a confirmation, a later dose is not offered early: it could be taken by mistake.
  const firstDose = pendingDoses.find(dose => !hasUndo || isDoseDue(dose, now));

  if (date < toThaiDate(now) && !firstDose) {
    return (
      <Card>
        <Heading
          tile={<IconTile icon="wifi-off" tone="neutral" size={TILE_SIZE} />}
          title={t('medication.elder.outdated')}
        />
      </Card>
    );
  }
  return (
    <Stack>
      {hasUndo && <ConfirmedCard elderId={elderId} doses={undoableDoses} />}
      {firstDose && (
        <PendingCard
          elderId={elderId}
          firstDose={firstDose}
          doses={pendingDoses.filter(dose => dose.scheduledAt === firstDose.scheduledAt)}
          presentCarerName={presentCarerName}
        />
      )}
      {!hasUndo && !firstDose && <DaySummaryCard doses={doses} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
