import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useNow } from './use-now.ts';

afterEach(() => jest.useRealTimers());

it('returns the new time when the app returns to the foreground', async () => {
  jest.useFakeTimers({ now: new Date('2030-01-10T18:00:00Z') });
  const { result } = await renderHook(useNow);
  const resumeTime = new Date('2030-01-11T07:00:00Z');
  jest.setSystemTime(resumeTime);

  await act(() => focusManager.setFocused(true));

  expect(result.current).toEqual(resumeTime);
});
