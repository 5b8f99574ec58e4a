import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useImportForm } from './useImportForm';

jest.mock('@react-navigation/native', () => ({ usePreventRemove() {}, useNavigation() {} }));
jest.mock('../../context/libraryChanges', () => ({ useLibraryChanges: () => ({}) }));
jest.mock('../../context/toast', () => ({ useToast() {} }));

test('the form is busy for as long as a picker takes to copy a film', async () => {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const { result } = renderHook(useImportForm, {
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
  let finishCopy;

  act(() => result.current.chooseVideo(() => new Promise((resolve) => (finishCopy = resolve))));
  await waitFor(() => expect(result.current.busyWith).toBe('picking'));
  finishCopy({ name: 'Film.mp4', uri: 'file:///cache/1.mp4', size: 4e9 });
  await waitFor(() => expect(result.current).toMatchObject({ busyWith: null, title: 'Film' }));
});
