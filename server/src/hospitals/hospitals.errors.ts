export const hospitalErrors = {
  hospital_code_in_use: 409,
  hospital_name_in_use: 409,
  hospital_edit_conflict: 409,
  import_encoding_invalid: 400,
  import_not_csv: 415,
  import_header_missing: 400,
  import_columns_ambiguous: 400,
  import_quote_invalid: 400,
  import_too_many_lines: 413,
  import_line_too_long: 400,
  import_file_empty: 400,
  import_rows_invalid: 400,
} as const;
