import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing';
import { MonthCalendar } from '.';

describe('MonthCalendar', () => {
  it('shows the Buddhist year in Thai', async () => {
    await renderComponent(<MonthCalendar value="2027-01-14" onChange={jest.fn()} />, {
      language: 'th',
    });

    expect(screen.getByText('มกราคม 2570')).toBeOnTheScreen();
  });

  it('marks the server’s date as today', async () => {
    await renderComponent(<MonthCalendar value={null} onChange={jest.fn()} />);

    expect(screen.getByRole('radio', { name: 'Today, Monday 11 January 2027' })).toBeOnTheScreen();
  });

  it('reports a day of the next month', async () => {
    const onChange = jest.fn();
    await renderComponent(<MonthCalendar value={null} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Sunday 28 February 2027' }));

    expect(onChange).toHaveBeenCalledWith('2027-02-28');
  });

  it('disables the days before minDate', async () => {
    await renderComponent(<MonthCalendar value={null} minDate="2027-01-13" onChange={jest.fn()} />);

    expect(screen.getByRole('radio', { name: 'Tuesday 12 January 2027' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Wednesday 13 January 2027' })).toBeEnabled();
  });

  it('reads a mark after its date', async () => {
    const marks = { '2027-01-06': { icon: 'x', tone: 'danger', label: 'missed' } } as const;
    await renderComponent(<MonthCalendar value={null} marks={marks} onChange={jest.fn()} />);

    expect(
      screen.getByRole('radio', { name: 'Wednesday 6 January 2027, missed' }),
    ).toBeOnTheScreen();
  });
});
