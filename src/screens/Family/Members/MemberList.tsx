import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Family } from '../../../api/generated';
import { ListGroup, ListRow, Notice, Stack } from '../../../components';
import { MemberCard } from './MemberCard';

interface MemberListProps {
  elderId: string;
  family: Family;
  /** Called after the user has ended their own link. */
  onLeave?: () => void;
}

function AskManagerNotice({ family }: Pick<MemberListProps, 'family'>): ReactElement {
  const { t } = useTranslation();
  const manager = family.members.find(member => member.isManager);
  return <Notice message={t('family.members.askManager', { name: manager?.displayName })} />;
}

export function MemberList({ elderId, family, onLeave }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Stack>
      {family.codeKinds.length > 0 && (
        <ListGroup>
          {family.codeKinds.map(kind => (
            <ListRow
              key={kind}
              icon={kind === 'link' ? 'user-plus' : 'smartphone'}
              tone={kind === 'link' ? 'solid' : 'teal'}
              title={t(`family.members.invite.${kind}`)}
              subtitle={t(`family.members.inviteHint.${kind}`)}
              onPress={() => navigation.navigate('LinkCode', { elderId, kind })}
            />
          ))}
        </ListGroup>
      )}
      {family.members.map(member => (
        <MemberCard
          key={member.userId}
          elderId={elderId}
          elderName={family.elderName}
          member={member}
          onLeave={onLeave}
        />
      ))}
      {family.codeKinds.length === 0 && <AskManagerNotice family={family} />}
    </Stack>
  );
}
