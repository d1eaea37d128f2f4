import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../dev/testing';
import { useCodeOptions } from '../hooks/useCodeOptions';
import { SelectField } from './SelectField';

function ProvinceField({ onChange }: { onChange: (province: string) => void }) {
  return (
    <SelectField
      label="Province"
      options={useCodeOptions('province')}
      value={null}
      onChange={onChange}
    />
  );
}

describe('SelectField', () => {
  it.each(['chiangmai', 'CHIANG MAI', 'เชียงใหม่'])(
    'finds a province from "%s"',
    async searchText => {
      const onChange = jest.fn();
      await renderComponent(<ProvinceField onChange={onChange} />);

      fireEvent.press(screen.getByRole('button', { name: 'Province: Choose' }));
      fireEvent.changeText(screen.getByLabelText('Search'), searchText);
      fireEvent.press(screen.getByRole('radio', { name: 'Chiang Mai' }));

      expect(onChange).toHaveBeenCalledWith('TH-50');
    },
  );
});
