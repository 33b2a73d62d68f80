import type { CameraProps } from '../../device/camera/CameraServices.ts';
import type { FilePath } from '../../domain/filePath.ts';
import type { Beat } from '../../domain/script.ts';
import type { Take } from '../../domain/take.ts';
import type { TakeSubject } from '../../operations/takes/saveTake.ts';

/** What differs between filming a whole script and reshooting one beat. */
export type FilmingSetup = {
  subject: TakeSubject;
  /** Those to show. A new array restarts speech tracking, so its identity must be stable. */
  beats: Beat[];
  locale: string;
  /** Those of the same script, or the reshoots of the same beat, oldest first. */
  earlierTakes: Take[];
  /** Null lets the user choose. */
  fixedFacing: CameraProps['facing'] | null;
  /** A frame that the new recording should match. */
  framingGuidePath: FilePath | null;
  /** It must leave the screen, which releases the camera. */
  onTakeSaved: (take: Take) => void;
  onOpenTakes: () => void;
};
