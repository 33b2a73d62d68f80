import { findPostProblems } from '@creator/contracts/platformRules';
import type { Platform } from '@creator/contracts/platforms';
import type { PostText } from '@creator/contracts/postsApi';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../design-system/Card.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { AVATAR_INDENT } from '../PlatformAvatar.tsx';
import { PostTextEditor } from '../PostTextEditor.tsx';
import { PostTextPreview } from '../PostTextPreview.tsx';

type PostFormTextProps = { platform: Platform; text: PostText; isEditing: boolean; onChange: (text: PostText) => void };

/** The text that goes out. A tap opens its editor, which is open from the start for text that cannot be posted. */
export function PostFormText({ platform, text, isEditing, onChange }: PostFormTextProps): ReactNode {
  const [isEditorOpen, setIsEditorOpen] = useState(() => isEditing || findPostProblems(platform, text).length > 0);

  if (isEditorOpen) {
    return (
      <Card>
        <PostTextEditor platform={platform} text={text} onChange={(changes) => onChange({ ...text, ...changes })} />
      </Card>
    );
  }

  return (
    <PressableScale accessibilityHint="Edits the text" onPress={() => setIsEditorOpen(true)} style={styles.preview}>
      <View style={commonStyles.fill}>
        <PostTextPreview platform={platform} text={text} />
      </View>
      <Icon icon={Pencil} size={16} color="textTertiary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: AVATAR_INDENT,
    paddingRight: spacing.xs,
  },
});
