import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Separator } from '../../../design-system/Separator.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { Post } from '../../../domain/post.ts';
import { PostResultRow } from './PostResultRow.tsx';

type PostResultListProps = { title: string; rows: readonly { post: Post; detail: string }[] };

export function PostResultList({ title, rows }: PostResultListProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <View>
      <Text role="heading" variant="title2">
        {title}
      </Text>
      {rows.map((row, index) => (
        <Fragment key={row.post.id}>
          {index > 0 && <Separator />}
          <PostResultRow {...row} />
        </Fragment>
      ))}
    </View>
  );
}
