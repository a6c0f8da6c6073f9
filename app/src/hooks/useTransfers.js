import { download, upload } from '../services/writes';

const transfers = { upload, download };

/** Files in and out, under the session. */
export const useTransfers = () => transfers;
