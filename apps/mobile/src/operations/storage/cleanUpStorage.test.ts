import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildPost, buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { buildTake } from '../../../../../dev/fakes/records/buildTake.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { createCaptureDraft } from '../../domain/captureDraft.ts';
import { buildPostSource } from '../../domain/exportedVideo.ts';
import { RECORDINGS_DIRECTORY } from '../../domain/filePath.ts';
import { CLEANUP_CATEGORIES } from '../../domain/planCleanup.ts';
import { cleanUpStorage } from './cleanUpStorage.ts';

/** An idea whose cut has an older export and a current one, with a 100-byte file for every path. */
function createLibrary() {
  const { idea, cut, cutExport } = buildExportedIdea();
  const getPath = (name) => `documents/ideas/${idea.id}/${name}`;
  const cutTake = { ...idea.takes[0], videoPath: getPath('cut-take.mov'), thumbnailPath: null };
  const buildAnalyses = (name) => [
    {
      takeId: cutTake.id,
      transcriptStatus: 'transcribed',
      isTooNoisy: false,
      wordsPath: getPath(`${name}-words.json`),
      waveformPath: getPath(`${name}-waveform.json`),
    },
  ];
  const buildExport = (name) => ({
    ...cutExport,
    id: crypto.randomUUID(),
    videoPath: getPath(`${name}-export.mp4`),
    thumbnailPath: getPath(`${name}-export.jpg`),
    edit: { ...cutExport.edit, takeAnalyses: buildAnalyses(name) },
  });
  const [olderExport, currentExport] = [buildExport('older'), buildExport('current')];
  idea.takes = [
    cutTake,
    buildTake(idea.scripts[0], { videoPath: getPath('other-take.mov'), thumbnailPath: getPath('other-take.jpg') }),
  ];
  idea.cuts = [{ ...cut, takeAnalyses: buildAnalyses('current'), exports: [olderExport, currentExport] }];

  const { runtime, store, device } = createTestRuntime({ seed: { ideas: [idea], account: buildAccount() } });
  const { disk } = device;
  const writeFile = (path) => disk.files.set(path, new Uint8Array(100));
  JSON.stringify(idea)
    .match(/documents\/ideas[^"]+/g)
    .forEach(writeFile);

  /** Cleans up after a restart, and returns the names of the deleted files. */
  function listDeletedFiles(categories) {
    const paths = [...disk.files.keys()];
    cleanUpStorage(createTestRuntime({ disk }).runtime, categories);
    return paths.filter((path) => !disk.files.has(path)).map((path) => path.split('/').at(-1));
  }

  const [olderSource, currentSource] = [olderExport, currentExport].map((video) =>
    buildPostSource({ idea, cut, cutExport: video }),
  );
  const updateIdea = (recipe) => store.updateRecord('ideas', idea.id, (draft) => void recipe(draft));
  return { runtime, store, disk, idea, olderSource, currentSource, writeFile, updateIdea, listDeletedFiles };
}

it('deletes only the unused take and the older export of an unpublished idea', () => {
  expect(createLibrary().listDeletedFiles(CLEANUP_CATEGORIES)).toEqual([
    'other-take.mov',
    'other-take.jpg',
    'older-export.mp4',
  ]);
});

it('returns the size of the deleted videos', () => {
  expect(cleanUpStorage(createLibrary().runtime, CLEANUP_CATEGORIES)).toBe(200);
});

describe('unused takes', () => {
  it('deletes the record with the file', () => {
    const { runtime, store, idea } = createLibrary();
    cleanUpStorage(runtime, ['unusedTakes']);
    expect(store.getState().ideas.get(idea.id).takes).toEqual([idea.takes[0]]);
  });

  it('keeps the selected take, and an unselected take that a cut uses', () => {
    const { updateIdea, listDeletedFiles } = createLibrary();
    updateIdea(({ scripts, takes }) => (scripts[0].selectedTakeId = takes[1].id));
    expect(listDeletedFiles(['unusedTakes'])).toEqual([]);
  });

  it('keeps a take that only an export uses', () => {
    const { updateIdea, listDeletedFiles } = createLibrary();
    updateIdea(({ cuts, takes }) => (cuts[0].exports[0].edit.clips[0].takeId = takes[1].id));
    expect(listDeletedFiles(['unusedTakes'])).toEqual([]);
  });

  it('keeps a reshoot of a take that stays', () => {
    const { updateIdea, listDeletedFiles } = createLibrary();
    updateIdea(({ takes }) => (takes[1].reshootTarget = { originalTakeId: takes[0].id, beatIndex: 0 }));
    expect(listDeletedFiles(['unusedTakes'])).toEqual([]);
  });
});

describe('exports', () => {
  it('deletes the video of a published export', () => {
    const { store, currentSource, listDeletedFiles } = createLibrary();
    store.saveRecord('posts', buildPost({ source: currentSource, state: 'published' }));
    expect(listDeletedFiles(['publishedExports'])).toEqual(['current-export.mp4']);
  });

  it('keeps every export record', () => {
    const { runtime, store, idea, currentSource } = createLibrary();
    store.saveRecord('posts', buildPost({ source: currentSource, state: 'published' }));
    cleanUpStorage(runtime, CLEANUP_CATEGORIES);
    expect(store.getState().ideas.get(idea.id).cuts).toEqual(idea.cuts);
  });

  it.each(['draft', 'scheduled', 'publishing', 'failed'])('keeps an older export that a %s post needs', (state) => {
    const { store, olderSource, listDeletedFiles } = createLibrary();
    store.saveRecord('posts', buildPost({ source: olderSource, state }));
    expect(listDeletedFiles(['supersededExports'])).toEqual([]);
  });

  it('keeps a published export while another platform is still scheduled', () => {
    const { store, currentSource: source, listDeletedFiles } = createLibrary();
    store.saveRecords('posts', [
      buildPost({ source, state: 'published', platform: 'x' }),
      buildScheduledPost({ source }),
    ]);
    expect(listDeletedFiles(['publishedExports'])).toEqual([]);
  });

  it('keeps an older export whose review upload is queued', () => {
    const { runtime, olderSource, listDeletedFiles } = createLibrary();
    const { ideaId, cutId, cutExportId } = olderSource;
    runtime.requestQueue.enqueueRequest(cutExportId, {
      type: 'createReviewLink',
      source: { ideaId, cutId, cutExportId },
    });
    expect(listDeletedFiles(['supersededExports'])).toEqual([]);
  });
});

describe('unreferenced files', () => {
  const otherIdeaId = crypto.randomUUID();
  const memoPath = `documents/ideas/${otherIdeaId}/memo.m4a`;

  it('deletes a file that no record references', () => {
    const { writeFile, listDeletedFiles } = createLibrary();
    writeFile(memoPath);
    expect(listDeletedFiles(['unreferencedFiles'])).toEqual(['memo.m4a']);
  });

  it('keeps the files of an unsaved capture draft', () => {
    const { store, writeFile, listDeletedFiles } = createLibrary();
    writeFile(memoPath);
    store.saveValue('captureDraft', createCaptureDraft(otherIdeaId, null));
    expect(listDeletedFiles(['unreferencedFiles'])).toEqual([]);
  });

  it('keeps only the recording that the capture draft references', () => {
    const { store, writeFile, listDeletedFiles } = createLibrary();
    const recording = { audioPath: `${RECORDINGS_DIRECTORY}/referenced.caf`, isUnreadable: false };
    writeFile(recording.audioPath);
    writeFile(`${RECORDINGS_DIRECTORY}/unreferenced.caf`);
    store.saveValue('captureDraft', { ...createCaptureDraft(otherIdeaId, null), recording });
    expect(listDeletedFiles(['unreferencedFiles'])).toEqual(['unreferenced.caf']);
  });

  it.each([`ideas/${otherIdeaId}`, 'captureDraft', 'unreadable/captureDraft'])(
    'keeps the files of unreadable record %#',
    (key) => {
      const { disk, writeFile, listDeletedFiles } = createLibrary();
      writeFile(memoPath);
      disk.values.set(key, '{');
      expect(listDeletedFiles(['unreferencedFiles'])).toEqual([]);
    },
  );

  it('keeps files outside the idea directories', () => {
    const { writeFile, listDeletedFiles } = createLibrary();
    writeFile('documents/mmkv/library');
    expect(listDeletedFiles(['unreferencedFiles'])).toEqual([]);
  });
});

it('keeps every export while a post is unreadable', () => {
  const { disk, listDeletedFiles } = createLibrary();
  disk.values.set(`posts/${crypto.randomUUID()}`, '{');
  expect(listDeletedFiles(['supersededExports'])).toEqual([]);
});
