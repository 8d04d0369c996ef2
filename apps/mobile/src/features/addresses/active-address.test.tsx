import { apiStub, buildParentsAddress, PARENTS_ADDRESS_ID } from '@test/api-stub';
import { renderApp } from '@test/render-app';
import { act, waitFor } from '@testing-library/react-native';
import { activeAddressSelected } from '@/store/preferences-slice';

it.each(['/barrier-log', '/door-log', '/events', '/faces', '/family', '/passes', '/vehicles'])(
  'requests %s for the active address',
  async (route) => {
    apiStub.state.addresses.push(buildParentsAddress());
    const { store } = await renderApp({ route });

    act(() => void store.dispatch(activeAddressSelected(PARENTS_ADDRESS_ID)));

    await waitFor(() => {
      const addressIds = apiStub.getRequests(`GET ${route}`).map(({ query }) => query.addressId);
      expect(addressIds).toContain(PARENTS_ADDRESS_ID);
    });
  },
);
