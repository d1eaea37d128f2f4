import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type ProfileView } from '../../../api/generated';
import {
  Avatar,
  EmptyState,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import type { ScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';

function ViewCard({ view }: { view: ProfileView }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useTheme();
  const { formatDay, formatDateTime } = useFormat();
  const name = view.viewerName || t('family.deletedAccount');
  const details = [
    t(`codes.role.${view.viewerRole}`),
    view.visitDate && t('privacy.views.forVisit', { date: formatDay(view.visitDate) }),
    t('privacy.views.lastViewed', { time: formatDateTime(view.lastViewedAt) }),
  ];
  return (
    <ListGroup>
      <ListRow
        leading={!isNarrow && <Avatar name={name} size={44} />}
        title={name}
        subtitle={details.filter(Boolean).join('\n')}
      />
    </ListGroup>
  );
}

export function ProfileViewsScreen({ route }: ScreenProps<'ProfileViews'>): ReactElement {
  const { t } = useTranslation();
  const { elderId } = route.params;
  const elder = useSelectedElder().elders.find(({ id }) => id === elderId);
  const query = usePagedQuery(api.endpoints.listProfileViews, { elderId });

  return (
    <Screen
      title={t('privacy.views.shortTitle')}
      subtitle={elder?.name}
      isScrollable={false}
      query={query}
    >
      <PagedList
        query={query}
        getKey={view => String(view.id)}
        renderItem={view => <ViewCard view={view} />}
        header={query.items.length > 0 && <Text color="secondary">{t('privacy.views.intro')}</Text>}
        empty={
          <EmptyState
            illustration="done"
            title={t('privacy.views.emptyTitle')}
            message={t('privacy.views.intro')}
          />
        }
      />
    </Screen>
  );
}
