import { LANGUAGE_DETAILS, LANGUAGES, type Language } from '@astro/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Sheet, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/i18n';
import { colors, radius, size, space } from '@/theme';

interface LanguageSheetProps {
  visible: boolean;
  onChoose: (language: Language) => void;
  onClose: () => void;
}

/** Every language in its own script. It closes itself on a choice. */
export function LanguageSheet({ visible, onChoose, onClose }: LanguageSheetProps): ReactElement {
  const { t, language: current } = useI18n();
  return (
    <Sheet visible={visible} title={t('common.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('common.language')} style={styles.grid}>
        {LANGUAGES.map((language) => (
          <Touchable
            key={language}
            role="radio"
            label={LANGUAGE_DETAILS[language].ownName}
            aria-checked={language === current}
            accessibilityLanguage={language}
            onPress={() => {
              onChoose(language);
              onClose();
            }}
            style={[styles.option, language === current && styles.current]}
          >
            <Text systemCjk tone={language === current ? 'gold' : 'text'} style={styles.name}>
              {LANGUAGE_DETAILS[language].ownName}
            </Text>
            {language === current && <Icon name="check" size={16} tone="gold" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  option: {
    width: '48.5%',
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
  current: { backgroundColor: colors.goldWash },
  name: { flex: 1 },
});
