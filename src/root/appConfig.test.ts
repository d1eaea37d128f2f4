import createConfig from '../../app.config';
import { expo } from '../../app.json';

function createReleaseConfig(apiUrl) {
  jest.replaceProperty(process, 'env', { API_URL: apiUrl });
  return createConfig({ config: expo });
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, 'api.example.com', 'http://api.example.com', 'http://localhost:4000'])(
  'refuses the API address %s',
  apiUrl => {
    expect(() => createReleaseConfig(apiUrl)).toThrow(/API_URL must be .* https:/);
  },
);

it('accepts an HTTPS address, without its trailing slash', () => {
  expect(createReleaseConfig('https://api.example.com/').extra).toEqual({
    apiUrl: 'https://api.example.com',
  });
});
