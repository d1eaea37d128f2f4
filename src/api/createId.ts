import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';

/** Creates the `id` of a creating request. Keep it across retries, so nothing is created twice. */
export function createId(): string {
  return createUuid();
}
