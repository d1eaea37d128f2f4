import type { ReactElement } from 'react';

import type { Dose } from '../../../api/generated';
import { ListGroup } from '../../../components';
import { DoseRow } from './DoseRow';
import { getDoseId } from './doses';

/** A read-only list. */
export function DoseList({ doses }: { doses: Dose[] }): ReactElement {
  return (
    <ListGroup>
      {doses.map(dose => (
        <DoseRow key={getDoseId(dose)} dose={dose} />
      ))}
    </ListGroup>
  );
}
