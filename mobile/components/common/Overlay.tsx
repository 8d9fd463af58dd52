import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { DoubleTapShield } from './DoubleTapShield';
import { ProblemsInView } from './problems-in-view';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

const CoverOverlayBeneath = createContext<((covered: boolean) => void) | null>(null);

/** The platform's modal. Unlike Paper's, it holds the keyboard's focus and answers to Back and Escape. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  // A browser would still read out an overlay that another has opened over.
  const [covered, setCovered] = useState(false);
  const coverBeneath = use(CoverOverlayBeneath);
  useEffect(() => {
    coverBeneath?.(true);
    return () => coverBeneath?.(false);
  }, [coverBeneath]);

  // A browser's Back goes past the modal, which would then stand over another screen.
  const screen = use(NavigationContext);
  useEffect(() => screen?.addListener('blur', onClose), [screen, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      <CoverOverlayBeneath value={setCovered}>
        <ProblemsInView value={null}>{children}</ProblemsInView>
      </CoverOverlayBeneath>
      <DoubleTapShield />
    </Modal>
  );
}
