import type { ReactElement } from 'react';

import { Chip, Row } from '../../../components';

interface SuggestionsProps {
  questions: string[];
  onSend: (text: string) => void;
}

export function Suggestions({ questions, onSend }: SuggestionsProps): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {questions.map((question, index) => (
        <Chip key={index} label={question} onPress={() => onSend(question)} />
      ))}
    </Row>
  );
}
