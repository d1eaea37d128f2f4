import { EMPTY_VALUES } from '../ElderForm/formValues';
import { mergeEdits } from './mergeEdits';

const base = { ...EMPTY_VALUES, name: 'Malee', drugAllergies: ['Penicillin'] };
const merge = (local, remote) => mergeEdits(base, { ...base, ...local }, { ...base, ...remote });

it('keeps the entries that each side added', () => {
  expect(
    merge({ drugAllergies: ['Penicillin', 'Aspirin'] }, { drugAllergies: ['Penicillin', 'Sulfa'] })
      .drugAllergies,
  ).toEqual(['Penicillin', 'Sulfa', 'Aspirin']);
});

it("keeps one side's addition when the other empties the list", () => {
  expect(
    merge({ drugAllergies: [] }, { drugAllergies: ['Penicillin', 'Sulfa'] }).drugAllergies,
  ).toEqual(['Sulfa']);
});

it('takes the remote value of a field that was not edited locally', () => {
  expect(merge({}, { name: 'Malee W.' }).name).toBe('Malee W.');
});

it('keeps the local value of a field that both changed', () => {
  expect(merge({ bloodGroup: 'A' }, { bloodGroup: 'B' }).bloodGroup).toBe('A');
});
