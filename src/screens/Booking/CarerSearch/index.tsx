import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api/generated';
import type { CarerMatch, SearchCarersApiArg, SearchChange } from '../../../api/generated';
import { Button, ErrorNotice, IconButton, Notice, PagedList, Screen } from '../../../components';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useTheme } from '../../../theme';
import { CarerProfileSheet } from '../CarerProfileSheet';
import { CarerMatchCard } from './CarerMatchCard';
import { NoMatches } from './NoMatches';
import { useCarerListRefresh } from './useCarerListRefresh';

interface CarerSearchProps {
  search: SearchCarersApiArg;
  subtitle: string;
  header?: ReactNode;
  /** The primary action's label when nobody matches. */
  keepLookingLabel: string;
  /** The state of the write that `onChoose` starts, if it starts one. */
  request?: { isLoading: boolean; error?: unknown };
  onEditRequirements: () => void;
  onApplyChange: (change: SearchChange) => void;
  /** Receives null for best match. */
  onChoose: (carer: CarerMatch | null) => void;
}

/** The screen of ranked carers, for a new booking and for one that needs another carer. */
export function CarerSearch({
  search,
  subtitle,
  header,
  keepLookingLabel,
  request,
  onEditRequirements,
  onApplyChange,
  onChoose,
}: CarerSearchProps): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useTheme();
  const query = usePagedQuery(api.endpoints.searchCarers, search);
  const [openCarer, setOpenCarer] = useState<CarerMatch | null>(null);
  useCarerListRefresh(request?.error);

  const page = query.currentData;
  const hasCarers = query.items.length > 0;
  const preferredCarer = query.items.find(carer => carer.id === search.preferredCarerId);
  const requestProps = { isLoading: request?.isLoading, requiresConnection: request !== undefined };

  const title =
    page && hasCarers
      ? t(`booking.wizard.carers.${page.isCountCapped ? 'cappedCount' : 'count'}`, {
          count: page.totalCount,
        })
      : t('booking.wizard.carers.title');

  const isBestMatchPinned = !(preferredCarer && isShort);
  const bestMatchButton = (
    <Button
      {...requestProps}
      variant={preferredCarer ? 'tinted' : 'primary'}
      label={hasCarers ? t('booking.wizard.carers.continueBestMatch') : keepLookingLabel}
      onPress={() => onChoose(null)}
    />
  );

  const footer = page && (
    <>
      <ErrorNotice error={request?.error} />
      {preferredCarer && (
        <Button
          {...requestProps}
          label={t('booking.wizard.carers.continueWith', { name: preferredCarer.name })}
          onPress={() => onChoose(preferredCarer)}
        />
      )}
      {isBestMatchPinned && bestMatchButton}
    </>
  );

  function chooseOpenCarer(): void {
    setOpenCarer(null);
    onChoose(openCarer);
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      action={
        <IconButton
          icon="sliders"
          label={t('booking.wizard.carers.filters')}
          onPress={onEditRequirements}
        />
      }
      header={header}
      footer={footer}
      isScrollable={false}
      query={query}
    >
      <PagedList
        query={query}
        header={
          hasCarers && search.preferredCarerId && !preferredCarer ? (
            <Notice message={t('booking.wizard.carers.preferredUnavailable')} />
          ) : (
            !isBestMatchPinned && bestMatchButton
          )
        }
        getKey={carer => carer.id}
        renderItem={carer => (
          <CarerMatchCard
            carer={carer}
            requiredTraits={search.traits ?? []}
            isHighlighted={preferredCarer ? carer === preferredCarer : carer.isBestMatch}
            onPress={() => setOpenCarer(carer)}
          />
        )}
        empty={<NoMatches suggestions={page?.suggestions ?? []} onApply={onApplyChange} />}
      />
      {openCarer && (
        <CarerProfileSheet
          carerId={openCarer.id}
          onClose={() => setOpenCarer(null)}
          footer={
            <Button
              {...requestProps}
              label={t('booking.carer.choose', { name: openCarer.name })}
              onPress={chooseOpenCarer}
            />
          }
        />
      )}
    </Screen>
  );
}
