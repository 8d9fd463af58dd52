import { act, render, screen } from '@testing-library/react-native';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { i18n } from '@/lib/i18n';

beforeEach(() => i18n.changeLanguage('sv'));
afterEach(() => act(() => i18n.changeLanguage('en')));

test('an erased name or text is shown in Swedish, alone or between dots', async () => {
  render(<ListRow title="#4 · Former member" detail="[erased]" onPress={jest.fn()} />);
  expect(screen.getByText('#4 · Tidigare medlem')).toBeTruthy();
  expect(screen.getByText('[raderat]')).toBeTruthy();

  await act(() => i18n.changeLanguage('en'));
  expect(screen.getByText('#4 · Former member')).toBeTruthy();
});

test("the same words in someone's own sentence stay as they were typed", () => {
  render(<AppText>Former member of staff left the label [erased] on it</AppText>);
  expect(screen.getByText('Former member of staff left the label [erased] on it')).toBeTruthy();
});

test('a sentence names a former member in Swedish, and any other name exactly', () => {
  expect(i18n.t('handling.reopen.back', { name: 'Former member' })).toContain('Tidigare medlem');
  expect(i18n.t('handling.reopen.back', { name: "O'Neil & <Son> $& 1/2" })).toContain(
    "O'Neil & <Son> $& 1/2",
  );
});
