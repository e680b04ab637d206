import { router } from 'expo-router';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useI18n } from '@/i18n';
import { colors, radius, size, space } from '@/theme';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { IconButton } from './Button';
import { TabsContext } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The app's mark, a North Indian chart round the Sun, and its name. */
function Wordmark(): ReactElement {
  const { t } = useI18n();
  return (
    <View style={styles.wordmark}>
      <Svg width={24} height={24} viewBox="0 0 24 24" aria-hidden>
        <Path
          d="M2 2H22V22H2ZM12 2 22 12 12 22 2 12ZM2 2 7 7M22 2 17 7M2 22 7 17M22 22 17 17"
          stroke={colors.gold}
          strokeWidth={1.1}
          strokeLinejoin="round"
          fill="none"
        />
        <Circle cx={12} cy={12} r={3} fill={colors.gold} />
      </Svg>
      <Text variant="heading" tone="gold" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

/** The wordmark, with one control opposite. */
export function BrandHeader({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View role="banner" style={[styles.header, styles.brand]}>
      <Wordmark />
      {children}
    </View>
  );
}

/** The header of every tab: the wordmark, and the avatar that opens Settings. */
export function HomeHeader(): ReactElement {
  const { t } = useI18n();
  const name = use(TabsContext)?.accountName ?? '';
  return (
    <BrandHeader>
      <Touchable label={t('common.settings')} onPress={() => router.push('/settings')} style={styles.account}>
        <Avatar name={name} ringed />
      </Touchable>
    </BrandHeader>
  );
}

/** Goes back, or to Today from a screen that was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface BackHeaderProps {
  title?: string;
  /** Takes the title's place. */
  children?: ReactNode;
  trailing?: ReactNode;
  onBack?: () => void;
}

export function BackHeader({ title, children, trailing, onBack = goBack }: BackHeaderProps): ReactElement {
  const { t } = useI18n();
  return (
    <View role="banner" style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      <View style={styles.middle}>
        {title ? (
          <Text variant="heading" heading={1} numberOfLines={2} style={styles.shrink}>
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      {trailing}
    </View>
  );
}

interface PageTitleProps {
  title: string;
  badge?: string;
  lead?: string;
}

/** The opening of a screen: a dotted badge, a serif title and a quiet line. */
export function PageTitle({ title, badge, lead }: PageTitleProps): ReactElement {
  return (
    <View style={styles.pageTitle}>
      {badge ? <Badge dot label={badge} /> : null}
      <Text variant="display" heading={1}>
        {title}
      </Text>
      {lead ? <Text tone="muted">{lead}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  brand: { paddingLeft: space.gutter, paddingRight: space.gutter - space.xs },
  account: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  wordmark: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1, fontSize: 17 },
  middle: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  shrink: { flexShrink: 1 },
  pageTitle: { gap: space.sm },
});
