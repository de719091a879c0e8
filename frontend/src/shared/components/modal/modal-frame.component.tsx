import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalOverlayContext } from './modal-overlay.context';
import { useModalStyles } from './modal.styles';

const TRANSITION_DURATION_MS = 200;
/** On iOS, `onModalHide` precedes the dismissal of the view controller. Android has no `onDismiss`. */
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export interface ModalFrameProps {
  isVisible: boolean;
  /** The accessible name. */
  title: string;
  position: 'bottom' | 'bottomRight' | 'center';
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
  const overlay = useContext(ModalOverlayContext);
  const isSliding = !useReducedMotion() && position !== 'center';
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
        // The content clears the bottom inset, which the keyboard covers.
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          styles[position],
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {children}
        {position === 'center' && <View style={{ height: insets.bottom }} />}
      </KeyboardAvoidingView>
      {isVisible && overlay}
    </Modal>
  );
}
