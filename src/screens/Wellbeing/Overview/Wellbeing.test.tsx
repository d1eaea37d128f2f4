import { fireEvent, screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../dev/testing';
import type { Measurement } from '../../../api/generated';
import { calculateTicks } from './chartScale';

function renderWellbeing(measurements: Measurement[]) {
  fakeApi.respond('GET /elders/:elderId/wellbeing', {
    elderName: 'Malee',
    measurements,
    weeks: [],
  });
  return renderScreen('Wellbeing', { params: { elderId: 'elder-1' } });
}

it.each([
  { values: [78, 146], expectedTicks: [150, 125, 100, 75] },
  { values: [36.5, 36.5], expectedTicks: [37.5, 37, 36.5, 36, 35.5] },
  { values: [20, 1000], expectedTicks: [1000, 750, 500, 250, 0] },
])('encloses $values in round axis values', ({ values, expectedTicks }) => {
  expect(calculateTicks(values)).toEqual(expectedTicks);
});

it("gives a chart's values as text", async () => {
  await renderWellbeing([
    { at: '2027-01-04T03:00:00.000Z', readings: { pulse: 80 } },
    { at: '2027-01-10T03:00:00.000Z', readings: { pulse: 72 } },
  ]);

  fireEvent.press(await screen.findByRole('button', { name: 'Show all values: Pulse' }));

  expect(screen.getByText('80 bpm')).toBeOnTheScreen();
});

it('says what will appear when there is nothing to chart', async () => {
  await renderWellbeing([]);

  expect(await screen.findByText('Nothing to chart yet')).toBeOnTheScreen();
});
