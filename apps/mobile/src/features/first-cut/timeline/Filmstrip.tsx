import type { Clip } from '@creator/video-editing';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../../components/Thumbnail.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { useServices } from '../../../device/useServices.ts';
import type { FilePath } from '../../../domain/filePath.ts';
import { createFilmstrip } from '../../../operations/first-cut/createFilmstrip.ts';
import { getTake } from '../../../operations/first-cut/findCut.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';

const FILMSTRIP_HEIGHT = 38;
const TARGET_FRAME_WIDTH = 27;

/** Shows the take's own thumbnail until its frames are ready. */
export function Filmstrip({ clip }: { clip: Clip }): ReactNode {
  const services = useServices();
  const { idea } = useCutEditor();
  const [width, setWidth] = useState(0);
  const [framePaths, setFramePaths] = useState<FilePath[]>([]);
  const take = getTake(idea, clip.takeId);
  const { startMs, endMs } = clip.sourceRange;
  const frameCount = Math.ceil(width / TARGET_FRAME_WIDTH);

  useEffect(() => {
    const request = { ideaId: idea.id, take, sourceRange: { startMs, endMs }, frameCount };
    createFilmstrip(services, request).then(setFramePaths, services.errorReporter.reportError);
  }, [services, idea.id, take, startMs, endMs, frameCount]);

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.strip}>
      <Row gap={0} style={StyleSheet.absoluteFill}>
        {Array.from({ length: frameCount }, (_, index) => (
          <Thumbnail
            key={index}
            path={framePaths[index] ?? take.thumbnailPath}
            width={width / frameCount}
            height={FILMSTRIP_HEIGHT}
            borderRadius={0}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { height: FILMSTRIP_HEIGHT, pointerEvents: 'none' } });
