import { HistorySegment } from './HistorySegment';
import { ProfileSegment } from './ProfileSegment';

/** The parts of a student's file, in order. Each takes `{ file, canEdit }` and owns its scrolling list and add disc. */
export const SEGMENTS = {
  profile: ProfileSegment,

  history: HistorySegment,
};
