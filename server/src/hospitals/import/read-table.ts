import { pipeline } from 'node:stream/promises';
import { CsvError, parse as createParser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { ApiError } from '../../http/api-error.js';
import { findColumnField } from './columns.js';
import type { ImportEncoding, ImportField } from './import.schemas.js';
import { iterateInTimeSlices } from './time-slices.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_TITLE_LINE_COUNT = 50;
const MAX_LINE_LENGTH = 20_000;
const MAX_LINE_COUNT = 100_000;
const ZIP_SIGNATURE = 'PK\x03\x04';
const LINE_BREAK = /\r\n|\r|\n/;
const LAST_VALUE_CHARACTER = /[^\s,;][\s,;]*$/;
const TOTAL_LABEL = /^(grand total|total|รวม|รวมทั้งหมด|รวมทั้งสิ้น)[ :]*($|[\d๐-๙])/i;
const EMPTY_CELL = /^(null|n\/a|#n\/a|\\N|-)?$/i;

export interface TableRow {
  line: number;
  /** Whitespace is collapsed, and an empty or `NULL` cell is `''`. */
  cells: string[];
}

export interface Table {
  /** The field of each column, or undefined for an ignored column. */
  columnFields: (ImportField | undefined)[];
  rows: TableRow[];
}

interface Header {
  lineIndex: number;
  delimiter: string;
  cells: string[];
}

function decodeFile(file: Buffer, encoding: ImportEncoding): string {
  if (file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    throw new ApiError(
      'import_not_csv',
      'The file is a workbook or an archive; save it as "CSV UTF-8"',
    );
  }
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(file);
  } catch {
    throw new ApiError('import_encoding_invalid', `The file is not valid ${encoding} text`, {
      details: { encoding },
    });
  }
}

/** Drops the empty rows that a spreadsheet can write below the data, up to its last row. */
function splitLines(text: string): string[] {
  const dataLength = text.search(LAST_VALUE_CHARACTER) + 1;
  const lineCount = text.slice(0, dataLength).split(LINE_BREAK, MAX_LINE_COUNT + 1).length;
  if (lineCount > MAX_LINE_COUNT) {
    throw new ApiError(
      'import_too_many_lines',
      `The file has over ${MAX_LINE_COUNT} lines; split it`,
      {
        details: { maxLineCount: MAX_LINE_COUNT },
      },
    );
  }
  const lines = text.split(LINE_BREAK, lineCount);
  const line = lines.findIndex(text => text.length > MAX_LINE_LENGTH) + 1;
  if (line > 0) {
    throw new ApiError(
      'import_line_too_long',
      `Line ${line} has over ${MAX_LINE_LENGTH} characters`,
      {
        details: { line },
      },
    );
  }
  return lines;
}

function cleanCell(cell: string): string {
  const text = cell
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  return EMPTY_CELL.test(text) ? '' : text.normalize();
}

/** Parses the lines below `header`, and omits empty rows and repeats of the header. */
async function parseRows(fileLines: string[], header: Header): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  const headerText = header.cells.join();
  const lineOffset = header.lineIndex + 1;
  let line = lineOffset + 1;
  const parser = createParser({
    delimiter: header.delimiter,
    trim: true,
    relax_column_count: true,
    on_record(record, { lines }) {
      const cells = record.map(cleanCell);
      if (cells.some(Boolean) && cells.join() !== headerText) rows.push({ line, cells });
      line = lineOffset + lines + 1;
      return null;
    },
  });
  const chunks = fileLines.slice(lineOffset).map(text => `${text}\n`);
  try {
    await pipeline(iterateInTimeSlices(chunks), parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError('import_quote_invalid', `Line ${line} has an unmatched quotation mark`, {
      details: { line },
    });
  }
  return rows;
}

/** The header is the first line that has a name column and a province column. */
async function findHeader(lines: string[]): Promise<Header> {
  const candidates = lines.slice(0, MAX_TITLE_LINE_COUNT).entries();
  for await (const [lineIndex, line] of iterateInTimeSlices(candidates)) {
    for (const delimiter of DELIMITERS) {
      const [record = []] = parse(line, {
        delimiter,
        trim: true,
        relax_quotes: true,
        skip_records_with_error: true,
      });
      const cells = record.map(cleanCell);
      const fields = cells.map(findColumnField);
      if (fields.includes('nameTh') && fields.includes('province'))
        return { lineIndex, delimiter, cells };
    }
  }
  throw new ApiError(
    'import_header_missing',
    'No header row has both a name column (name_th or ชื่อโรงพยาบาล) and a province column (province or จังหวัด), separated by commas, semicolons or tabs',
  );
}

/** Only the province may have several columns, such as its code and its name. */
function assertColumnsAreDistinct(headers: string[]): void {
  const headersByField = new Map<ImportField, string>();
  for (const secondHeader of headers) {
    const field = findColumnField(secondHeader);
    if (!field || field === 'province') continue;
    const firstHeader = headersByField.get(field);
    if (firstHeader) {
      throw new ApiError(
        'import_columns_ambiguous',
        `The columns "${firstHeader}" and "${secondHeader}" are both ${field}; remove or rename one`,
        { details: { firstHeader, secondHeader } },
      );
    }
    headersByField.set(field, secondHeader);
  }
}

/** A spreadsheet's total has a label such as รวม, and no province. */
function isTotalRow({ cells }: TableRow, columnFields: Table['columnFields']): boolean {
  const hasProvince = cells.some((cell, index) => cell && columnFields[index] === 'province');
  return !hasProvince && TOTAL_LABEL.test(cells.find(Boolean) ?? '');
}

/** Reads the data rows of a CSV file. Throws an `ApiError` if the file as a whole is unreadable. */
export async function readTable(file: Buffer, encoding: ImportEncoding): Promise<Table> {
  const lines = splitLines(decodeFile(file, encoding));
  const header = await findHeader(lines);
  assertColumnsAreDistinct(header.cells);

  const columnFields = header.cells.map(findColumnField);
  const rows = (await parseRows(lines, header)).filter(row => !isTotalRow(row, columnFields));
  if (rows.length === 0)
    throw new ApiError('import_file_empty', 'The file has no rows below its header');
  return { columnFields, rows };
}
