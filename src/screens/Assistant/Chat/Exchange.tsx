import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import type { AssistantMessage } from '../../../api/generated';
import { Button, Icon, Row, Stack, Text } from '../../../components';
import { useDialPhone } from '../../../hooks/useDialPhone';
import { useOpenTarget } from '../../../navigation/useOpenTarget';
import { colors } from '../../../theme';
import { formatPhone } from '../../../utils/text';
import { QuestionBubble, ReplyBubble } from './Bubble';
import { Suggestions } from './Suggestions';

interface ExchangeProps {
  message: AssistantMessage;
  /** Sends a suggestion. Without it, the suggestions are hidden. */
  onSend?: (text: string) => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** A question and its reply. */
export function Exchange({ message, onSend, onLayout }: ExchangeProps): ReactElement {
  const { t } = useTranslation();
  const dialPhone = useDialPhone();
  const openTarget = useOpenTarget();
  const { target } = message;
  const isEmergency = message.kind === 'emergency';

  return (
    <Stack onLayout={onLayout}>
      <QuestionBubble text={message.question} />
      <ReplyBubble isEmergency={isEmergency}>
        {isEmergency && (
          <Row gap="sm">
            <Icon name="alert-triangle" color={colors.danger} />
            <Text weight="bold" color="danger">
              {t('assistant.emergency')}
            </Text>
          </Row>
        )}
        <Text selectable>{message.text}</Text>
        {message.phoneNumbers.map(phone => (
          <Button
            key={phone}
            label={t('assistant.call', { phone: formatPhone(phone) })}
            icon="phone-call"
            variant={isEmergency ? 'danger' : 'tinted'}
            size={isEmergency ? 'regular' : 'compact'}
            onPress={() => dialPhone(phone)}
          />
        ))}
        {target && (
          <Button
            label={t(`assistant.open.${target.screen}`)}
            variant="tinted"
            size="compact"
            onPress={() => openTarget(target)}
          />
        )}
        <Text variant="caption" color="secondary">
          {t('assistant.disclaimer')}
        </Text>
      </ReplyBubble>
      {onSend && message.suggestions.length > 0 && (
        <Suggestions questions={message.suggestions} onSend={onSend} />
      )}
    </Stack>
  );
}
