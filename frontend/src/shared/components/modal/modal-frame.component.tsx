import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalStyles } from './modal.styles';

const TRANSITION_DURATION_MS = 200;
/** On iOS, `onModalHide` precedes the dismissal of the view controller. Android has no `onDismiss`. */
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export interface ModalFrameProps {
  isVisible: boolean;
  /** The accessible name. */
  title: string;
  position: 'bottom' | 'center';
  /** Leaves the screen undimmed, so that the user sees a setting take effect. */
  isBackdropTransparent?: boolean;
  /** Called for a backdrop tap and for Android's back button. */
  onClose: () => void;
  /** Called after the closing animation. iOS can present another modal or a picker only then. */
  onHidden?: () => void;
  children: ReactNode;
}

export function ModalFrame({
  isVisible,
  title,
  position,
  isBackdropTransparent = false,
  onClose,
  onHidden,
  children,
}: ModalFrameProps): ReactElement {
  const styles = useModalStyles();
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSliding = !useReducedMotion() && position === 'bottom';
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      statusBarTranslucent
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={TRANSITION_DURATION_MS}
      animationOutTiming={TRANSITION_DURATION_MS}
      backdropTransitionInTiming={TRANSITION_DURATION_MS}
      backdropTransitionOutTiming={TRANSITION_DURATION_MS}
      backdropOpacity={isBackdropTransparent ? 0.02 : 1}
      customBackdrop={
        <Pressable
          accessible={false}
          focusable={false}
          style={styles.backdrop}
          onPress={() => onClose()}
        />
      }
      onBackButtonPress={onClose}
      {...{ [HIDDEN_EVENT_NAME]: () => onHidden?.() }}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { paddingTop: insets.top, justifyContent: position === 'bottom' ? 'flex-end' : 'center' },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
