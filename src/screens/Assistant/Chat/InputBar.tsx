import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Text, TextField } from '../../../components';
import { useConnection } from '../../../hooks/useConnection';
import { AmbulanceButton } from '../../Emergency/AmbulanceButton';

interface InputBarProps {
  draft: string;
  isSending: boolean;
  onChangeDraft: (text: string) => void;
  onSend: () => void;
}

export function InputBar({ draft, isSending, onChangeDraft, onSend }: InputBarProps): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useConnection();
  const canSend = isOnline && !isSending && draft.trim() !== '';

  return (
    <>
      {/* A lost signal must not take away the field while a question is being typed. */}
      {(isOnline || draft !== '') && (
        <Row gap="sm">
          <View style={styles.field}>
            <TextField
              label={t('assistant.inputLabel')}
              isLabelHidden
              isRounded
              placeholder={t('assistant.placeholder')}
              value={draft}
              returnKeyType="send"
              onChangeText={onChangeDraft}
              onSubmitEditing={() => canSend && onSend()}
            />
          </View>
          <IconButton
            icon="send"
            label={t('assistant.send')}
            variant="primary"
            isDisabled={!canSend}
            onPress={onSend}
          />
        </Row>
      )}
      {!isOnline && (
        <>
          <Text variant="caption" color="secondary" align="center">
            {t('assistant.offline')}
          </Text>
          <AmbulanceButton />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
