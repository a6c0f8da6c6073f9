import { RecordFrame } from '../../components';
import { useResource } from '../../hooks/useResource';

// A form copies its record once, so a copy kept from an earlier visit would bring back old text.
const ALWAYS_FRESH = { persist: false, gcTime: 0 };

/** Reads the record at `path` and hands it to `children`, an edit form. */
export function EditFrame({ path, title, children }) {
  return (
    <RecordFrame query={useResource(path, null, ALWAYS_FRESH)} title={title}>
      {children}
    </RecordFrame>
  );
}
