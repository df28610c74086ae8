import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import type { CharacterId } from '@/domain/characters/characters';
import { usePalette } from '@/hooks/usePalette';
import { SPACING } from '@/theme/layout';

/** Two rows of text and the padding. */
const BOX_HEIGHT = 74;
const SCENE_OVERLAP = SPACING.lg;
const TAG_HEIGHT = 24;
/** A longer line gets smaller type, so that it still fits two rows. */
const MAX_LARGE_LINE_LENGTH = 66;

/** What the speech box adds to the height of the scene above it. */
export const SPEECH_HEIGHT = BOX_HEIGHT - SCENE_OVERLAP;

interface SpeechBoxProps {
  characterId: CharacterId;
  line: string;
  /** For a share card: smaller, and independent of the system text size. */
  hasFixedSize?: boolean;
}

/** A line under the character's name tag. It overlaps the bottom of the scene above it. */
export function SpeechBox({ characterId, line, hasFixedSize = false }: SpeechBoxProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLongLine = line.length > MAX_LARGE_LINE_LENGTH;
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
          testID={hasFixedSize ? 'card-line' : 'character-line'}
          allowFontScaling={!hasFixedSize}
          variant={hasFixedSize || isLongLine ? 'smallHeading' : 'subheading'}
          isCentered
          style={hasFixedSize && !isLongLine && styles.narrowLine}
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
  // Makes the two rows of a short line closer in length.
  narrowLine: { paddingHorizontal: SPACING.xxl },
  fixedBox: { minHeight: 62, paddingTop: 14, paddingBottom: SPACING.sm },
});
