import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Separator } from '../../../design-system/Separator.tsx';
import type { Post } from '../../../domain/post.ts';
import { SectionHeading } from '../SectionHeading.tsx';
import { PostResultRow } from './PostResultRow.tsx';

type PostResultListProps = { title: string; caption?: string; rows: readonly { post: Post; detail: string }[] };

export function PostResultList({ title, caption, rows }: PostResultListProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <View>
      <SectionHeading title={title} caption={caption} />
      {rows.map((row, index) => (
        <Fragment key={row.post.id}>
          {index > 0 && <Separator />}
          <PostResultRow {...row} />
        </Fragment>
      ))}
    </View>
  );
}
