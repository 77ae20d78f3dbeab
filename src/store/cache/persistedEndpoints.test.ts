import { baseApi } from '../../api/baseApi';
import '../../navigation/RootNavigator';
import { PERSISTED_ENDPOINT_NAMES } from './persistedEndpoints';

test.each([...PERSISTED_ENDPOINT_NAMES])('%s is an endpoint', endpointName => {
  expect(baseApi.endpoints).toHaveProperty(endpointName);
});
