import type { CoreServices } from '@/shared/services/services';

export interface DevEnvironment extends CoreServices {
  /** True in the browser preview, where native modules cannot be imported. */
  isPreview: boolean;
}
