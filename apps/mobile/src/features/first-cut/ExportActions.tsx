import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Row } from '../../design-system/Row.tsx';
import { requireTier } from '../../operations/billing/requireTier.ts';
import { runIdeaEdit } from '../../operations/brands/runIdeaEdit.ts';
import { findCurrentExport } from '../../operations/first-cut/exportCut.ts';
import { requireFirstCut } from '../../operations/first-cut/requireFirstCut.ts';
import { startAdapt } from '../../operations/publishing/startAdapt.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useCutEditor } from './editor/useCutEditor.ts';

export function ExportActions(): ReactNode {
  const runtime = useRuntime();
  const { cut, reference } = useCutEditor();

  async function openExport(): Promise<void> {
    if (!(await requireFirstCut(runtime, cut))) return;
    runtime.navigation.navigate('CutExport', { ...reference, destination: 'share' });
  }

  async function adaptAndPost(): Promise<void> {
    if (!(await requireTier(runtime, 'pro', 'publishing'))) return;
    const cutExport = findCurrentExport(runtime.services, cut);
    if (cutExport) await startAdapt(runtime, { ...reference, cutExportId: cutExport.id });
    else runtime.navigation.navigate('CutExport', { ...reference, destination: 'adapt' });
  }

  return (
    <Row>
      <Button label="Export" icon={Download} variant="secondary" onPress={openExport} />
      <Button
        label="Adapt and post"
        onPress={() => runIdeaEdit(runtime, reference.ideaId, adaptAndPost)}
        style={commonStyles.fill}
      />
    </Row>
  );
}
