import { Platform, TextInput, type ScrollView, type View } from 'react-native';
import { trackProblems } from '@/components/common/problems-in-view';

test('on iOS, and only there, the app scrolls to the field that the keyboard would cover', async () => {
  const measureLayout: View['measureLayout'] = (_content, measured) => measured(0, 500, 300, 50);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as View);
  const scrollTo = jest.fn();
  const views = { scroll: { scrollTo } as unknown as ScrollView, content: {} as View };
  const { watch } = trackProblems();

  for (const height of [600, 200, 600]) watch({ ...views, height });
  await new Promise((resolve) => setTimeout(resolve));
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 425 }]] : []);
});
