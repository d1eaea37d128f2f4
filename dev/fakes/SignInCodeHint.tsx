import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../src/components';
import type { CodeEntryAccessoryProps } from '../../src/screens/Auth/CodeEntry/accessory';
import { useAppSelector } from '../../src/store/hooks';

/** Shows the code that the dev server's fake SMS gateway recorded, and enters it when pressed. */
export function SignInCodeHint({ phone, onCode }: CodeEntryAccessoryProps): ReactElement | null {
  const apiUrl = useAppSelector(state => state.config.apiUrl);
  const [code, setCode] = useState<string>();

  useEffect(() => {
    void fetch(`${apiUrl}/dev/sms?phone=${encodeURIComponent(phone)}`)
      .then(response => response.json())
      .then(sms => setCode(sms.code));
  }, [apiUrl, phone]);

  return code ? (
    <Button
      label={`Development SMS: ${code}`}
      icon="message-square"
      variant="neutral"
      size="compact"
      onPress={() => onCode(code)}
    />
  ) : null;
}
