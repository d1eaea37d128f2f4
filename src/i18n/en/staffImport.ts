export const staffImport = {
  open: 'Import',
  title: 'Import hospitals',
  subtitle: 'You see what will change before anything is saved',
  back: 'Back to hospitals',
  emptyTitle: 'Choose a CSV file',
  emptyMessage: 'Save your sheet as CSV, up to 10 MB. Title rows and extra columns are fine.',
  choose: 'Choose file',
  chooseAnother: 'Choose another file',
  apply: 'Import',
  format: 'What the file needs',
  help: {
    required: {
      title: 'Required columns',
      text: 'Thai name, Province',
    },
    optional: {
      title: 'Optional columns',
      text: 'Code, English name, Latitude, Longitude',
    },
    matching: {
      title: 'Existing hospitals',
      text: 'Matched by code, or by Thai name and province',
    },
  },
  encodings: {
    'utf-8': 'Read as UTF-8',
    'windows-874': 'Read as Thai Windows (874)',
  },
  tooLarge: 'This file is over 10 MB. Split it into smaller files.',
  notUtf8Title: 'This file isn’t UTF-8',
  notUtf8Message:
    'Thai Excel saves CSV files as Windows-874. If it came from elsewhere, save it again as “CSV UTF-8”.',
  useWindows874: 'Read it as Windows-874',
  counts: {
    createdCount: 'New',
    updatedCount: 'Changed',
    unchangedCount: 'Unchanged',
    problemCount: 'Rows to fix',
  },
  line: 'Line {{line}}',
  shown: 'First {{shownCount}} of {{total}}',
  changesTitle: 'What will change',
  problemsTitle: 'Fix these first',
  problemsMessage:
    'Nothing is imported until every row is right. Fix these lines, then choose the file again.',
  upToDate: 'The list already matches this file. There is nothing to import.',
  result: '{{createdCount}} added, {{updatedCount}} changed',
  problems: {
    extra_cells:
      'It has more cells than the header: “{{value}}”. Put quotes around a name that has a comma.',
    name_missing: 'The Thai name is empty.',
    name_too_long: 'The name is too long: “{{value}}…”',
    name_garbled: 'The name is garbled: “{{value}}”. Save the file as “CSV UTF-8”.',
    province_missing: 'The province is empty.',
    province_unknown: '“{{value}}” isn’t a province.',
    province_conflict: 'The province columns disagree: {{value}}',
    code_invalid: '“{{value}}” isn’t a hospital code.',
    location_invalid: '“{{value}}” isn’t a latitude and longitude in Thailand.',
    duplicate_row: 'Line {{value}} has the same hospital with other details.',
    match_ambiguous: 'Several hospitals in this province are called “{{value}}”. Add the code.',
  },
};
