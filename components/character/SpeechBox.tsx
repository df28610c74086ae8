import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import type { CharacterId } from '@/domain/characters/characters';
import { CoveredContext } from '@/hooks/useIsInView';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { usePalette } from '@/hooks/usePalette';
import { BORDER_WIDTH, SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';

import { getBalancedWidth, getSpeechVariant } from './speechLayout';

/** Two rows of text and the padding. */
const BOX_HEIGHT = 74;
const SCENE_OVERLAP = SPACING.lg;
const TAG_HEIGHT = 24;

interface SpeechBoxProps {
  characterId: CharacterId;
  line: string;
  /** For a share card: the box is smaller, and independent of the window and the system text size. */
  fixedWidth?: number;
}

/** A line under the character's name tag. It overlaps the bottom of the scene above it. */
export function SpeechBox({ characterId, line, fixedWidth }: SpeechBoxProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCovered = use(CoveredContext);
  const { contentWidth, fontScale } = useLayoutMetrics();
  const hasFixedSize = fixedWidth !== undefined;
  const maxTextWidth = (fixedWidth ?? contentWidth) - 2 * (SPACING.md + BORDER_WIDTH);
  const variant = hasFixedSize ? 'smallHeading' : getSpeechVariant(line, maxTextWidth);
  const fontSize = TEXT_STYLES[variant].fontSize * (hasFixedSize ? 1 : fontScale);
  const testID = hasFixedSize ? 'card-line' : 'character-line';
  return (
    <View style={styles.container}>
      <View style={styles.nameTag}>
        <Tag
          text={t(`characters.${characterId}`)}
          color="onCharacterAccent"
          backgroundColor={palette.characterAccents[characterId]}
          hasFixedSize={hasFixedSize}
        />
      </View>
      <Card style={[styles.box, hasFixedSize && styles.fixedBox]}>
        <AppText
          testID={isCovered ? undefined : testID}
          allowFontScaling={!hasFixedSize}
          variant={variant}
          isCentered
          style={[styles.line, { width: getBalancedWidth(line, maxTextWidth, fontSize) }]}
        >
          {line}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -SCENE_OVERLAP - TAG_HEIGHT / 2 },
  nameTag: { zIndex: 1, alignSelf: 'center', marginBottom: -TAG_HEIGHT / 2 },
  box: { minHeight: BOX_HEIGHT, justifyContent: 'center', paddingHorizontal: SPACING.md, paddingBottom: 10 },
  line: { alignSelf: 'center' },
  fixedBox: { minHeight: 62, paddingTop: 14, paddingBottom: SPACING.sm },
});
