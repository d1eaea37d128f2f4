import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Dose } from '../../../api/generated';
import { ListGroup } from '../../../components';
import { DoseRow } from './DoseRow';
import { getDoseId } from './doses';

/** A read-only list. */
export function DoseList({ doses }: { doses: Dose[] }): ReactElement {
  return (
    <ListGroup>
      {doses.map(dose => (
        <View key={getDoseId(dose)} accessible>
          <DoseRow dose={dose} />
        </View>
      ))}
    </ListGroup>
  );
}
