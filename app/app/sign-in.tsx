import { LANGUAGE_DETAILS } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LanguageSheet } from '@/components/shell/LanguageSheet';
import { Orbits } from '@/components/signIn/Orbits';
import { SignInForm } from '@/components/signIn/SignInForm';
import { Badge, BrandHeader, Pill, Screen, Text } from '@/components/ui';
import { useSetLanguage } from '@/hooks';
import { useI18n } from '@/i18n';
import { colors, radius, space } from '@/theme';

export default function SignIn(): ReactElement {
  const { t, language } = useI18n();
  const setLanguage = useSetLanguage();
  const [picking, setPicking] = useState(false);
  const { ownName } = LANGUAGE_DETAILS[language];
  return (
    <Screen
      contentStyle={styles.page}
      header={
        <BrandHeader>
          <Pill
            icon="globe"
            label={ownName}
            aria-label={`${t('common.language')}: ${ownName}`}
            onPress={() => setPicking(true)}
            style={styles.language}
          />
        </BrandHeader>
      }
    >
      <Orbits />
      <View style={styles.hero}>
        <Badge dot tone="lavender" label={t('signIn.badge')} />
        <View accessible role="heading" aria-level={1}>
          <Text variant="display">{t('signIn.headline')}</Text>
          <Text variant="display" tone="gold" italic>
            {t('signIn.headlineAccent')}
          </Text>
        </View>
        <Text tone="muted">{t('signIn.lead')}</Text>
      </View>
      <View style={styles.panel}>
        <SignInForm />
      </View>
      <LanguageSheet visible={picking} onChoose={setLanguage} onClose={() => setPicking(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'flex-end', paddingHorizontal: 0, paddingBottom: 0, gap: space.lg },
  language: { borderColor: colors.clear, paddingHorizontal: space.xs },
  hero: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  panel: {
    gap: space.lg,
    padding: space.gutter,
    paddingVertical: space.xxl,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.panel,
  },
});
