import { useTranslation } from 'react-i18next';

import { codes as englishCodes } from '../i18n/en/codes';
import { codes as thaiCodes } from '../i18n/th/codes';

type Codes = Omit<typeof englishCodes, 'errors'>;
type Code<List extends keyof Codes> = keyof Codes[List] & string;

interface CodeOption<Value> {
  value: Value;
  label: string;
  keywords: string;
}

/** Returns every code of `list` as an option for `ChipGroup` or `SelectField`, searchable in both languages. */
export function useCodeOptions<List extends keyof Codes>(list: List): CodeOption<Code<List>>[] {
  const { i18n } = useTranslation();
  const isThai = i18n.language === 'th';
  const labels: Record<string, string> = (isThai ? thaiCodes : englishCodes)[list];
  const otherLabels: Record<string, string> = (isThai ? englishCodes : thaiCodes)[list];

  return Object.entries(labels).map(([code, label]) => ({
    value: code as Code<List>,
    label,
    keywords: otherLabels[code] ?? '',
  }));
}
