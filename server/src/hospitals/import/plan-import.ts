import { randomUUID } from 'node:crypto';
import { getHospitalNameKey } from '../hospital-name.js';
import {
  importFieldSchema,
  type ImportChange,
  type ImportedHospital,
  type ImportField,
  type ImportProblem,
} from './import.schemas.js';
import type { HospitalLine } from './parse-row.js';
import { iterateInTimeSlices } from './time-slices.js';

export interface ImportPlan {
  changes: (ImportChange & { id: string })[];
  problems: ImportProblem[];
}

/** A stored or new hospital, as the lines so far have left it. */
interface Entry {
  id: string;
  hospital: ImportedHospital;
  /** The line that matched or created it. */
  line?: number;
}

function addToGroup(groups: Map<string, Set<Entry>>, key: string, entry: Entry): void {
  groups.set(key, (groups.get(key) ?? new Set<Entry>()).add(entry));
}

class HospitalIndex {
  private readonly entriesByCode = new Map<string, Entry>();
  private readonly entriesByName = new Map<string, Set<Entry>>();
  private readonly uncodedEntriesByName = new Map<string, Set<Entry>>();

  add(entry: Entry): void {
    const { code } = entry.hospital;
    const nameKey = getHospitalNameKey(entry.hospital);
    addToGroup(this.entriesByName, nameKey, entry);
    if (code) this.entriesByCode.set(code, entry);
    else addToGroup(this.uncodedEntriesByName, nameKey, entry);
  }

  replace(entry: Entry, replacement: Entry): void {
    const nameKey = getHospitalNameKey(entry.hospital);
    this.entriesByName.get(nameKey)?.delete(entry);
    this.uncodedEntriesByName.get(nameKey)?.delete(entry);
    this.add(replacement);
  }

  /** Matches by code, otherwise by Thai name and province. Different codes never match. */
  listMatches(hospital: ImportedHospital): Iterable<Entry> {
    const codeMatch = hospital.code && this.entriesByCode.get(hospital.code);
    if (codeMatch) return [codeMatch];
    const candidates = hospital.code ? this.uncodedEntriesByName : this.entriesByName;
    return candidates.get(getHospitalNameKey(hospital)) ?? [];
  }
}

/** An empty cell keeps the stored value. */
function mergeHospital(stored: ImportedHospital, imported: ImportedHospital): ImportedHospital {
  return {
    nameTh: imported.nameTh,
    province: imported.province,
    code: imported.code ?? stored.code,
    nameEn: imported.nameEn ?? stored.nameEn,
    lat: imported.lat ?? stored.lat,
    lng: imported.lng ?? stored.lng,
  };
}

function listChangedFields(before: ImportedHospital, after: ImportedHospital): ImportField[] {
  return importFieldSchema.options.filter(field => before[field] !== after[field]);
}

/** Decides which hospital each line creates or updates. */
export async function planImport(
  storedHospitals: (ImportedHospital & { id: string })[],
  lines: HospitalLine[],
): Promise<ImportPlan> {
  const index = new HospitalIndex();
  for await (const hospital of iterateInTimeSlices(storedHospitals)) {
    index.add({ id: hospital.id, hospital });
  }
  const plan: ImportPlan = { changes: [], problems: [] };

  // Coded lines can rename a hospital, so they precede the lines that match by name.
  const codedLines = lines.filter(({ hospital }) => hospital.code);
  const uncodedLines = lines.filter(({ hospital }) => !hospital.code);
  for await (const { line, hospital } of iterateInTimeSlices([...codedLines, ...uncodedLines])) {
    const [match, secondMatch] = index.listMatches(hospital);
    if (secondMatch) {
      plan.problems.push({ line, code: 'match_ambiguous', value: hospital.nameTh });
    } else if (match) {
      const after = mergeHospital(match.hospital, hospital);
      const changedFields = listChangedFields(match.hospital, after);
      if (match.line === undefined) {
        index.replace(match, { id: match.id, hospital: after, line });
        if (changedFields.length > 0)
          plan.changes.push({ id: match.id, line, before: match.hospital, after, changedFields });
      } else if (changedFields.length > 0) {
        plan.problems.push({ line, code: 'duplicate_row', value: String(match.line) });
      }
    } else {
      const id = randomUUID();
      index.add({ id, hospital, line });
      plan.changes.push({ id, line, before: null, after: hospital, changedFields: [] });
    }
  }
  return plan;
}
