import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { EmptyCard } from '@/components/common/EmptyCard';
import { useTranslation } from '@/lib/i18n';
import { useOpenCase, type OpenCase } from '@/store/cases/shown-version';
import { Loaded } from '../frame/Loaded';
import { ScreenFrame } from '../frame/ScreenFrame';

interface Props {
  id: string;
  /** Shown while the case is on its way, in place of a skeleton. */
  preview?: ReactElement;
  children: (open: OpenCase) => ReactElement;
}

/** The screen for a case once there is one to show, and until then its preview or what went wrong. */
export function OpenedCase({ id, preview, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOpenCase(id);
  // A quick answer would otherwise hold up the preview, and the slide to it. A later one is drawn at once, since
  // a deferred drawing starts again whenever anything else changes.
  const isPastPreview = useDeferredValue(true, query.data !== undefined);
  if (query.data && isPastPreview && !query.missing) return children(query.data);
  if (preview && !query.error) return preview;
  return (
    <ScreenFrame title={t('handling.untitled')}>
      {query.missing ? (
        <EmptyCard
          icon="file-search-outline"
          title={t('handling.missing')}
          hint={t('handling.missingHint')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      ) : (
        <Loaded query={{ ...query, data: undefined }}>{() => null}</Loaded>
      )}
    </ScreenFrame>
  );
}
