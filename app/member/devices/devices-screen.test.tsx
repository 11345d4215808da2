import { expect, jest, test } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccountContext } from '@/context/account';
import { i18n } from '@/locales/i18n';
import { DevicesScreen } from './devices-screen';

jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({}) }));
jest.mock('@/components/ui/screen', () => ({ Screen: ({ children }) => children }));
jest.mock('@/hooks/use-history', () => ({ useProfile: () => ({ timeZone: 'UTC' }), useRecords: () => [] }));
jest.mock('@/hooks/use-today', () => ({ useToday: () => '2027-06-15' }));
jest.mock('@/services/api', () => ({ http: async () => ({ demo: null }) }));
jest.mock('@/services/health-source', () => ({
  ...jest.requireActual('@/services/health-source'),
  healthSource: jest
    .requireActual('@/services/health-source-fake')
    .createFakeHealthSource({ today: '2027-06-15', timeZone: 'UTC', answer: 'denied' }),
}));

const SLOW = { timeout: 30_000 };

test('when health access is denied, the watch and the platform show "Not allowed", and nothing is linked', async () => {
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const api = { list: async () => [], request: jest.fn() };
  render(
    <I18nextProvider i18n={i18n}>
      <AccountContext value={{ api, queries }}>
        <QueryClientProvider client={queries}>
          <DevicesScreen />
        </QueryClientProvider>
      </AccountContext>
    </I18nextProvider>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Link: Watch' }, SLOW));
  expect(await screen.findAllByText('Not allowed', {}, SLOW)).toHaveLength(2);
  expect(api.request).not.toHaveBeenCalled();
}, 90_000);
