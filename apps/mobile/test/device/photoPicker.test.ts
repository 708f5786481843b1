import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';

import { photoPicker } from '../../src/native/device/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

it('reports a blocked iOS camera without opening it', async () => {
  jest.mocked(request).mockResolvedValueOnce(RESULTS.BLOCKED);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' as const }, 'denied'],
  [{ errorCode: 'others' as const }, 'unavailable'],
  [{ assets: [{ uri: 'file:///photo.jpg', width: 0, height: 0 }] }, 'unavailable'],
  [{ assets: [{ uri: 'file:///photo.jpg', width: 40, height: 30 }] }, 'picked'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce(response);

  expect((await photoPicker.pickPhoto('library')).status).toBe(expectedStatus);
});
