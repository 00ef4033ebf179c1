import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../utils/navigation';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import OfflineBanner from './OfflineBanner';
import PageHeader from './PageHeader';

const COLUMN = 'w-full max-w-page self-center';
const ROOM_FOR_FIELD_ERROR = 48;

/**
 * The frame of every screen.
 * - `tab`: a tab's page, with no way back; otherwise `leave` is 'back' or 'close'.
 * - `backTo`: where leaving goes when there is no screen behind this one.
 * - `scroll={false}`: the children fill the page unpadded, for a list that scrolls by itself.
 * - `footer`: pinned to the bottom, and above the keyboard.
 * - `updatedAt`: the time that the offline banner shows.
 */
export default function Page({
  title,
  tab = false,
  leave = 'back',
  backTo,
  onLeave = () => goBack(backTo),
  scroll = true,
  scrollRef,
  footer,
  updatedAt,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tab ? 0 : insets.bottom;

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{
        paddingTop: insets.top,
        paddingBottom: bottomInset,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className={COLUMN}>
        {title !== undefined && (
          <PageHeader title={title} leave={tab ? null : leave} onLeave={onLeave} />
        )}
        <OfflineBanner
          updatedAt={updatedAt}
          className={`mx-4 mb-2 ${title === undefined ? 'mt-3' : ''}`}
        />
      </View>

      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + ROOM_FOR_FIELD_ERROR}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className={`${COLUMN} grow gap-3 px-4 pb-6 pt-0.5`}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={`${COLUMN} flex-1`}>{children}</View>
      )}

      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className={`${COLUMN} gap-2 bg-page px-4 pb-3 pt-2`}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
