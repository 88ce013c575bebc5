import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../routing/routes';
import { AboveKeyboard } from '../ui/AboveKeyboard';
import { IconButton } from '../ui/Button';
import { ArrowLeftIcon } from '../ui/icons';
import { TextGrowthLimit } from '../ui/large-text';
import { Text } from '../ui/Text';
import { OfflineBanner } from './OfflineBanner';

export interface ScreenProps {
  title: string;
  /** At the end of the title bar. */
  action?: ReactNode;
  /** The main action, kept within the thumb's reach and above the keyboard. */
  footer?: ReactNode;
  /** One of the five tabs: there is no way back, and the tab bar is below. */
  isTab?: boolean;
  /** Its work cannot wait on the phone, so the offline banner does not say that it is saved. */
  needsSignal?: boolean;
  /** Takes over the back arrow and Android's back button. */
  onBack?: () => void;
  children: ReactNode;
}

/** The title bar and footer never scroll away, so large text must leave room between them. */
const FIXED_BAR_GROWTH = 1.3;

function useBackButton(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

/** A screen's frame: title bar, offline banner, safe areas and room for the keyboard. */
export function Screen({
  title,
  action,
  footer,
  isTab,
  needsSignal,
  onBack,
  children,
}: ScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  useBackButton(onBack);
  const hasBack = !isTab && navigation.canGoBack();

  return (
    <AboveKeyboard>
      <View
        className={`flex-1 ${footer ? 'bg-card' : 'bg-canvas'}`}
        style={{ paddingBottom: isTab ? 0 : insets.bottom }}
      >
        <View className="border-b border-line bg-card" style={{ paddingTop: insets.top }}>
          <View
            className={`min-h-14 flex-row items-center gap-1 pr-4 ${hasBack ? 'pl-1' : 'pl-4'}`}
          >
            {hasBack && (
              <IconButton
                label="Back"
                icon={ArrowLeftIcon}
                onPress={onBack ?? (() => navigation.goBack())}
              />
            )}
            <TextGrowthLimit value={FIXED_BAR_GROWTH}>
              <Text role="heading" variant={hasBack ? 'heading' : 'title'} className="flex-1 py-2">
                {title}
              </Text>
              <View>{action}</View>
            </TextGrowthLimit>
          </View>
        </View>
        <OfflineBanner needsSignal={needsSignal} />
        <View className="flex-1 bg-canvas">{children}</View>
        {footer ? (
          <View className="gap-2 border-t border-line px-4 py-3">
            <TextGrowthLimit value={FIXED_BAR_GROWTH}>{footer}</TextGrowthLimit>
          </View>
        ) : null}
      </View>
    </AboveKeyboard>
  );
}
