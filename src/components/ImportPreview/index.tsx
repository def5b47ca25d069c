import { useOpenPreview } from '../../flows/files/askHowToImport';
import { PreviewSheet } from './PreviewSheet';

/** Says what a file would change before anything is written, and takes the coach's choice. */
export function ImportPreview() {
  const open = useOpenPreview(state => state.open);
  return open ? <PreviewSheet {...open} /> : null;
}
