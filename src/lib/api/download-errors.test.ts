import { getDownloadErrorCode } from './download-errors';

it.each([
  ['Unable to download a file: response has status 401', 'invalid_token'],
  ['Unable to download a file: response has status 404', 'unexpected'],
  ['Unable to download a file: response has status: 429', 'download_limit_reached'],
  ['Unable to download a file: response has status: 502', 'server_unavailable'],
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'download_interrupted'],
])('maps "%s" to %s', (message, expectedCode) => {
  expect(getDownloadErrorCode(message, true)).toBe(expectedCode);
});

it('maps a failure without a response to network while the device is offline', () => {
  expect(getDownloadErrorCode('Failed to connect to api.example.com:443', false)).toBe('network');
});
