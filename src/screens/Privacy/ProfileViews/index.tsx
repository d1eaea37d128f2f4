import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type ProfileView } from '../../../api/generated';
import {
  Avatar,
  EmptyState,
  ListGroup,
  ListRow,
  PagedList,
  Pill,
  Screen,
  Text,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useSelectedElder } from '../../../hooks/useSelectedElder';
import type { ScreenProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/text';

function ViewCard({ view }: { view: ProfileView }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const name = view.viewerName || t('family.deletedAccount');
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={name}
        subtitle={joinDetails(
          t(`codes.role.${view.viewerRole}`),
          formatDateTime(view.lastViewedAt),
        )}
        trailing={<Pill label={t('privacy.views.count', { count: view.viewCount })} />}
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
