import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderStaffScreen, services } from '../../../../dev/testing';

const EMPTY_REPORT = {
  createdCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  problemCount: 0,
  changes: [],
  problems: [],
};

function answerUpload(status, body) {
  services.uploads.uploadFile.mockResolvedValue({ status, body: JSON.stringify(body) });
}

async function chooseFile() {
  await renderStaffScreen('HospitalImport');
  // The stand-in picker resolves at once, so its result arrives before the test can query.
  await act(() => fireEvent.press(screen.getByRole('button', { name: 'Choose file' })));
}

it('imports with the encoding that staff chose for the preview', async () => {
  answerUpload(400, { code: 'import_encoding_invalid' });
  await chooseFile();
  const encodingButton = await screen.findByRole('button', { name: 'Read it as Windows-874' });
  answerUpload(200, { ...EMPTY_REPORT, createdCount: 1 });
  fireEvent.press(encodingButton);

  fireEvent.press(await screen.findByRole('button', { name: 'Import' }));

  await screen.findByText('1 added, 0 changed');
  expect(services.uploads.uploadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({
      url: expect.stringMatching(/import$/),
      fields: { encoding: 'windows-874' },
    }),
  );
});

it('lists invalid rows and offers no import', async () => {
  const problems = [{ line: 7, code: 'province_unknown', value: 'Atlantis' }];
  answerUpload(200, { ...EMPTY_REPORT, createdCount: 3, problemCount: 1, problems });

  await chooseFile();

  expect(await screen.findByText('“Atlantis” isn’t a province.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

it('says when a file changes nothing', async () => {
  answerUpload(200, { ...EMPTY_REPORT, unchangedCount: 3 });

  await chooseFile();

  expect(await screen.findByText(/already matches this file/)).toBeOnTheScreen();
});

it('refuses a file over 10 MB without uploading it', async () => {
  services.documents.pickCsvFile.mockResolvedValue({
    uri: 'blob:large',
    name: 'large.csv',
    byteCount: 11_000_000,
  });

  await chooseFile();

  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  expect(services.uploads.uploadFile).not.toHaveBeenCalled();
});
