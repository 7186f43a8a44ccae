import type { StudyLanguage } from '@cuebird/domain/languages';
import {
  BACKSPACE_KEY,
  KANA_MODIFIER_KEY,
  type TestAction,
} from '@cuebird/domain/word-tests/testSession';
import { memo, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

const LATIN_ROWS = [[...'qwertyuiop'], [...'asdfghjkl'], [...'zxcvbnm', BACKSPACE_KEY]];
/** The kana table, with the other keys in its gaps. */
const KANA_ROWS = [
  [...'あかさたなはまやらわ'],
  [...'いきしちにひみ', '', ...'りを'],
  [...'うくすつぬふむゆるん'],
  [...'えけせてねへめ', KANA_MODIFIER_KEY, ...'れー'],
  [...'おこそとのほもよろ', BACKSPACE_KEY],
];
const ROOMY_KEY_HEIGHT = 54;

interface Props {
  studyLanguage: StudyLanguage;
  dispatch: Dispatch<TestAction>;
}

export const SpellingKeyboard = memo(function SpellingKeyboard({ studyLanguage, dispatch }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('wordTests');
  const { isTablet } = useLayout();
  const isKana = studyLanguage === 'ja';
  const height = isKana && !isTablet ? MIN_TOUCH_SIZE : ROOMY_KEY_HEIGHT;

  function describeKey(key: string): { label: string; face: ReactElement } {
    if (key === BACKSPACE_KEY) {
      return {
        label: t('question.backspace'),
        face: <Icon name="backspace-outline" color="accent" size={22} />,
      };
    }
    if (key === KANA_MODIFIER_KEY) {
      const face = (
        <Text variant="micro" color="accent" allowFontScaling={false}>
          小゛
        </Text>
      );
      return { label: t('question.kanaModifier'), face };
    }
    const label = studyLanguage === 'zh' && key === 'v' ? 'ü' : key;
    return {
      label,
      face: (
        <Text variant="section" weight="medium" allowFontScaling={false}>
          {label}
        </Text>
      ),
    };
  }

  function renderKey(key: string): ReactElement {
    if (!key) return <View key={key} style={styles.key} />;
    const { label, face } = describeKey(key);
    const isFunctionKey = key.length > 1;
    return (
      <Touchable
        key={key}
        label={label}
        style={[styles.key, { height }, isFunctionKey && !isKana && styles.wideKey]}
        onPress={() => dispatch({ type: 'keyPressed', key })}
      >
        <View style={[styles.cap, isFunctionKey && styles.functionCap]}>{face}</View>
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.keyboard}>
        {(isKana ? KANA_ROWS : LATIN_ROWS).map((keys) => (
          <Row key={keys[0]} justify="center">
            {keys.map(renderKey)}
          </Row>
        ))}
      </View>
      <Button label={t('question.check')} onPress={() => dispatch({ type: 'draftSubmitted' })} />
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  keyboard: { marginHorizontal: -SPACING.md },
  // The gaps lie inside the keys, so that no touch falls between two.
  key: { width: '10%', paddingHorizontal: 2.5, paddingVertical: 3 },
  wideKey: { width: '20%' },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.inset,
  },
  functionCap: { backgroundColor: colors.soft },
}));
